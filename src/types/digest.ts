/** Each runtime supplies its native SHA-256; a checksum in JavaScript is too slow without a JIT. */
export type ComputeSha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;
