import type { Pool } from 'pg';

/**
 * Runs `task` unless another session holds `lockName`, and resolves to whether it ran. PostgreSQL
 * releases the lock as soon as a process dies, whereas a graphile-worker queue stays locked for
 * four hours.
 */
export async function runWithAdvisoryLock(
  pool: Pool,
  lockName: string,
  task: () => Promise<void>,
): Promise<boolean> {
  const client = await pool.connect();
  let isUnlocked = false;
  async function releaseLock(): Promise<void> {
    await client.query('select pg_advisory_unlock(hashtext($1))', [lockName]);
    isUnlocked = true;
  }

  try {
    const { rows } = await client.query<{ is_acquired: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as is_acquired',
      [lockName],
    );
    const isAcquired = rows[0].is_acquired;
    if (isAcquired) await task().finally(releaseLock);
    else isUnlocked = true;
    return isAcquired;
  } finally {
    // A connection that may still hold the lock is closed instead of returning to the pool.
    client.release(!isUnlocked);
  }
}
