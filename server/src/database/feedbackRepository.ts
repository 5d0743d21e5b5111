import type { Generated, Insertable, Selectable } from 'kysely';
import type { FeedbackDraft } from '../../../src/types/feedback';
import type { Database } from './tables';

interface FeedbackTable extends FeedbackDraft {
  id: string;
  received_at: Generated<Date>;
}

export interface FeedbackTables {
  feedback: FeedbackTable;
}

/** Does nothing if `feedback.id` is already stored. */
export async function saveFeedback(
  database: Database,
  feedback: Insertable<FeedbackTable>,
): Promise<void> {
  await database
    .insertInto('feedback')
    // PostgreSQL text cannot contain U+0000.
    .values({ ...feedback, message: feedback.message.replaceAll('\0', '\uFFFD') })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** Returns every message, oldest first. */
export function listFeedback(database: Database): Promise<Selectable<FeedbackTable>[]> {
  return database.selectFrom('feedback').selectAll().orderBy('received_at').execute();
}
