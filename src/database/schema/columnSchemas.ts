import * as v from 'valibot';

export const integerColumn = v.pipe(v.number(), v.safeInteger());
export const textColumn = v.string();
export const nullableIntegerColumn = v.nullable(integerColumn);
export const nullableTextColumn = v.nullable(textColumn);

/** SQLite has no boolean type, and expo-sqlite binds booleans differently per platform. */
export const flagColumn = v.picklist([0, 1]);
export type Flag = v.InferOutput<typeof flagColumn>;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** Maps a record of row schemas to a record of row types. */
export type InferRows<Schemas extends Record<string, v.GenericSchema>> = {
  [Table in keyof Schemas]: v.InferOutput<Schemas[Table]>;
};
