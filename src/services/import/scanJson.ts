/** A string, which the end of the text can cut short, or a bracket or a comma. */
const TOKEN_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?|[{}[\],]/g;

export interface ScanPosition {
  index: number;
  depth: number;
}

export const START_POSITION: ScanPosition = { index: 0, depth: 0 };

/**
 * Calls `visitToken` with each string, bracket and comma of a prefix of JSON, the index after it
 * and the nesting depth after it, until `visitToken` returns `stop`. Returns the position after the
 * last bracket or comma that it passed, from which a scan of a longer prefix can resume.
 */
export function scanJson(
  text: string,
  startPosition: ScanPosition,
  visitToken?: (token: string, endIndex: number, depth: number) => 'continue' | 'stop',
): ScanPosition {
  const pattern = new RegExp(TOKEN_PATTERN);
  let { index, depth } = startPosition;
  pattern.lastIndex = index;
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    const token = match[0];
    let nextDepth = depth;
    if (token === '{' || token === '[') nextDepth++;
    if (token === '}' || token === ']') nextDepth--;
    if (visitToken?.(token, pattern.lastIndex, nextDepth) === 'stop') break;
    depth = nextDepth;
    if (token[0] !== '"') index = pattern.lastIndex;
  }
  return { index, depth };
}
