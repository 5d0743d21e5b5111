/** Calls that make expo-gl wait for its GL thread. */
const BLOCKING_CALL_PATTERN = /^(get|is|check|read)/;

/** Methods that expo-gl declares and that throw when called. */
const UNIMPLEMENTED_CALL_PATTERN = /Sync|Multisample|^compressedTex|^getBufferSubData$/;

const RESULTS: Record<string, (parameter: unknown, name: unknown) => unknown> = {
  getContextAttributes: () => ({ alpha: true }),
  getExtension: () => null,
  getShaderPrecisionFormat: () => ({ precision: 23 }),
  getProgramParameter: (_program, name) => (name === 'LINK_STATUS' ? true : 0),
  getProgramInfoLog: () => '',
  getShaderInfoLog: () => '',
  getParameter(name) {
    if (name === 'VERSION') return 'OpenGL ES 3.0';
    return name === 'VIEWPORT' || name === 'SCISSOR_BOX' ? [0, 0, 1, 1] : 16;
  },
};

/** Records the calls that three makes on an expo-gl context. A constant's value is its name. */
export class FakeGlContext {
  calls: { name: string; callArguments: unknown[] }[] = [];
  /** Every method of a destroyed expo-gl context returns undefined. */
  isDestroyed = false;

  // The proxy supplies every member of the context type.
  readonly gl = new Proxy({} as WebGL2RenderingContext & { endFrameEXP(): void }, {
    get: (_target, name: string) => {
      if (/^[A-Z]/.test(name)) return name;
      if (name.startsWith('drawingBuffer')) return 1;
      return (...callArguments: unknown[]) => this.recordCall(name, callArguments);
    },
  });

  /** Returns the arguments of each call of the method `name`. */
  listCalls(name: string): unknown[][] {
    return this.calls.filter((call) => call.name === name).map((call) => call.callArguments);
  }

  listBlockingCallNames(): string[] {
    return this.calls.map((call) => call.name).filter((name) => BLOCKING_CALL_PATTERN.test(name));
  }

  private recordCall(name: string, callArguments: unknown[]): unknown {
    if (UNIMPLEMENTED_CALL_PATTERN.test(name))
      throw new Error(`expo-gl does not implement ${name}`);
    if (this.isDestroyed) return undefined;
    this.calls.push({ name, callArguments });
    return name in RESULTS ? RESULTS[name](callArguments[0], callArguments[1]) : {};
  }
}
