import { z, ZodError } from 'zod';
import type { ServerContext } from '../createServerContext';
import { saveProviderCopy, saveProviderError } from '../database/providerStateRepository';

const MAX_ERROR_LENGTH = 300;

/**
 * Stores the result of `fetchData` under `name`. On failure it keeps the previous copy and records
 * the error for the health route. Resolves to whether the fetch succeeded.
 */
export async function refreshProviderCopy(
  { database, logger }: ServerContext,
  name: string,
  fetchData: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await saveProviderCopy(database, name, (await fetchData()) ?? null);
    return true;
  } catch (error) {
    const description = error instanceof ZodError ? z.prettifyError(error) : String(error);
    // A JSON syntax error quotes the response, which may contain control characters.
    const message = description.replace(/\p{Cc}+/gu, ' ').slice(0, MAX_ERROR_LENGTH);
    logger.warn({ provider: name }, message);
    await saveProviderError(database, name, message);
    return false;
  }
}
