import * as v from 'valibot';

import type { ServiceContext } from './ServiceContext';

/** Describes a setting or draft that belongs to this phone and is never backed up or synced. */
export interface LocalValue<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
}

type DatabaseContext = Pick<ServiceContext, 'database'>;

export async function readLocalValue<Value>(
  { database }: DatabaseContext,
  localValue: LocalValue<Value>,
): Promise<Value> {
  const row = await database
    .selectFrom('localValue')
    .select('value')
    .where('key', '=', localValue.key)
    .executeTakeFirst();
  return row ? v.parse(localValue.schema, JSON.parse(row.value)) : localValue.defaultValue;
}

export async function writeLocalValue<Value>(
  { database }: DatabaseContext,
  localValue: LocalValue<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  await database
    .replaceInto('localValue')
    .values({ key: localValue.key, value: JSON.stringify(value) })
    .execute();
}

/** Returns the stored value and deletes it, so that the next read returns defaultValue. */
export async function takeLocalValue<Value>(
  context: DatabaseContext,
  localValue: LocalValue<Value>,
): Promise<Value> {
  const value = await readLocalValue(context, localValue);
  if (value !== localValue.defaultValue)
    await context.database.deleteFrom('localValue').where('key', '=', localValue.key).execute();
  return value;
}
