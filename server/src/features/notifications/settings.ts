import {
  notificationTypes,
  type NotificationType,
} from '@telecom/contract/features/notifications/rules';
import type { Language } from '@telecom/contract/language';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';

const defaults = { mutedTypes: [] as NotificationType[], forwards: true, language: 'it' } as const;

export async function settingsOf(db: Db, userId: string) {
  const stored = await db
    .selectFrom('notificationSettings')
    .where('userId', '=', userId)
    .selectAll()
    .executeTakeFirst();
  return stored ?? defaults;
}

export async function getNotificationSettings(
  { db }: Context,
  { caller }: Request<'getNotificationSettings'>,
) {
  const { mutedTypes, forwards } = await settingsOf(db, caller.userId);
  const types = notificationTypes.map((type) => [type, !mutedTypes.includes(type)]);
  return { forwards, types: Object.fromEntries(types) as Record<NotificationType, boolean> };
}

export async function changeNotificationSettings(
  { db }: Context,
  { caller: { userId }, body: { types, forwards } }: Request<'changeNotificationSettings'>,
) {
  const off = notificationTypes.filter((type) => types[type] === false);
  const on = notificationTypes.filter((type) => types[type] === true);
  const mutedTypes = sql<NotificationType[]>`array(
    select unnest(notification_settings.muted_types || ${off}::text[])
    except
    select unnest(${on}::text[])
  )`;
  await db
    .insertInto('notificationSettings')
    .values({ userId, forwards, mutedTypes: off })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ forwards, mutedTypes }))
    .execute();
}

/** SMS and e-mail are written in the language in which the app was last open. */
export async function rememberLanguage(db: Db, { userId }: Caller, language: Language) {
  if ((await settingsOf(db, userId)).language === language) return;
  await db
    .insertInto('notificationSettings')
    .values({ userId, language })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ language }))
    .execute();
}
