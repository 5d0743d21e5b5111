/** A string, which the end of the text can cut short, or a bracket or a comma. */
const TOKEN_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?|[{}[\],]/g;

/**
 * Calls `visitToken` with each string, bracket and comma of a prefix of JSON, the index after it
 * and the nesting depth after it, until `visitToken` returns `stop`. Returns the last depth.
 */
export function scanJson(
  text: string,
  visitToken?: (token: string, endIndex: number, depth: number) => 'continue' | 'stop',
): number {
  const pattern = new RegExp(TOKEN_PATTERN);
  let depth = 0;
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    const token = match[0];
    if (token === '{' || token === '[') depth++;
    if (token === '}' || token === ']') depth--;
    if (visitToken?.(token, pattern.lastIndex, depth) === 'stop') break;
  }
  return depth;
}
