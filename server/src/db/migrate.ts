import { globSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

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

/** A migration is a folder, whose SQL files run in the order of their names. */
async function getMigrations() {
  const migrations: Record<string, Migration> = {};
  for (const name of globSync('*', { cwd: folder })) {
    migrations[name] = {
      async up(db) {
        for (const file of globSync('*.sql', { cwd: join(folder, name) }).toSorted()) {
          await sql.raw(await readFile(join(folder, name, file), 'utf8')).execute(db);
        }
      },
    };
  }
  return migrations;
}
