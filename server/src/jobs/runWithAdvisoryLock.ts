import type { Pool } from 'pg';

/**
 * Runs `task` unless another session holds `lockName`. PostgreSQL releases the lock as soon as a
 * process dies, whereas a graphile-worker queue stays locked for four hours.
 */
export async function runWithAdvisoryLock(
  pool: Pool,
  lockName: string,
  task: () => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  try {
    const { rows } = await client.query<{ is_acquired: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as is_acquired',
      [lockName],
    );
    if (!rows[0].is_acquired) return;
    await task().finally(() => client.query('select pg_advisory_unlock(hashtext($1))', [lockName]));
  } finally {
    client.release();
  }
}
