import { createHash } from 'node:crypto';
import type { Database } from './tables';

interface ImageRow {
  filename: string;
  content_type: string;
  hash: string;
  bytes: Buffer;
}

export interface ImageTables {
  images: ImageRow;
}

export function computeContentHash(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 20);
}

/** Returns the image's URL relative to the server. It changes whenever the content does. */
export async function saveImage(
  database: Database,
  image: Omit<ImageRow, 'hash'>,
): Promise<string> {
  const row = { ...image, hash: computeContentHash(image.bytes) };
  await database
    .insertInto('images')
    .values(row)
    .onConflict((conflict) => conflict.column('filename').doUpdateSet(row))
    .execute();
  return `/images/${row.filename}?v=${row.hash}`;
}

export function readImage(database: Database, filename: string): Promise<ImageRow | undefined> {
  return database
    .selectFrom('images')
    .selectAll()
    .where('filename', '=', filename)
    .executeTakeFirst();
}
