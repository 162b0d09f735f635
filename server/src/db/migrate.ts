import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';

import type { Db } from './database.ts';

const folder = join(import.meta.dirname, 'migrations');

/** Applies the missing migrations in one transaction, under a lock that other processes wait for. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

async function getMigrations() {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(folder)) {
    migrations[basename(file, '.sql')] = {
      async up(db) {
        await sql.raw(await readFile(join(folder, file), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}
