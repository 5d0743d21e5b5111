export const CATALOG_PATH = '/catalog';

/** The size of the decompressed body. HTTP clients decompress before they report progress. */
export const CATALOG_LENGTH_HEADER = 'Catalog-Length';
