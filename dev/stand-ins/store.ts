import { openDatabase } from '@telecom/server/db/database';

export type Store = Awaited<ReturnType<typeof openStore>>;

/** Where the stand-ins keep their state over a restart: a schema that the product never reads. */
export async function openStore(databaseUrl: string) {
  // The pool replaces a dropped connection by itself.
  const { pool } = openDatabase(databaseUrl, () => {});
  await pool.query(`
    create schema if not exists stand_in;
    create table if not exists stand_in.state (key text primary key, value jsonb not null);
  `);

  return {
    pool,

    async get<Value>(key: string): Promise<Value | undefined> {
      const { rows } = await pool.query('select value from stand_in.state where key = $1', [key]);
      return rows[0]?.value;
    },

    async set(key: string, value: unknown): Promise<void> {
      await pool.query(
        'insert into stand_in.state values ($1, $2) on conflict (key) do update set value = $2',
        [key, JSON.stringify(value)],
      );
    },
  };
}
