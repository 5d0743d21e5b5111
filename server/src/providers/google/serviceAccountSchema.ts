import { z } from 'zod';

const keyFileSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().includes('BEGIN PRIVATE KEY'),
  token_uri: z.url(),
});

export type ServiceAccount = z.infer<typeof keyFileSchema>;

/** Parses the text of a Google service account's JSON key file. */
export const serviceAccountSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      // The parser's own message would quote part of the private key.
      context.addIssue('Expected the JSON text of a service account key file');
      return z.NEVER;
    }
  })
  .pipe(keyFileSchema);
