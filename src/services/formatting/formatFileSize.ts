const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** Example: `340 kB`, `50.2 MB`, with a no-break space. */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes}\u00A0kB` : `${(byteCount / MEGABYTE).toFixed(1)}\u00A0MB`;
}

/** Example: `31.4 of 50.2 MB`. */
export function formatByteProgress(loadedBytes: number, totalBytes: number): string {
  return `${(loadedBytes / MEGABYTE).toFixed(1)} of ${(totalBytes / MEGABYTE).toFixed(1)} MB`;
}
