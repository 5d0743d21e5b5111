import { parseConfig } from '../server/src/config';
import { closeServerContext, createServerContext } from '../server/src/createServerContext';
import { listFeedback } from '../server/src/database/feedbackRepository';

/** Prints JSON lines, which escape any terminal control sequence in a message. */
async function printFeedback(): Promise<void> {
  const context = createServerContext(parseConfig(process.env));
  const rows = await listFeedback(context.database).finally(() => closeServerContext(context));
  for (const { received_at: receivedAt, category, message, id } of rows) {
    console.log(JSON.stringify({ receivedAt, category, message, id }));
  }
}

printFeedback().catch((error: Error) => {
  console.error(error.message || error);
  process.exitCode = 1;
});
