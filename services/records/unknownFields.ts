// Carries a newer app's fields through an edit made in this one.
import { isKind, schemaOf } from '@middlewater/core/records/kinds';
import { z } from 'zod';

import { historyKind } from './address';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Gives `edited`, plus whatever `former` holds that the schema does not name. */
export function withUnknownFields(schema: unknown, former: unknown, edited: unknown): unknown {
  if (!isObject(former) || !isObject(edited)) return edited;
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    return withUnknownFields(schema.unwrap(), former, edited);
  }
  const within = (schemaOf: (field: string) => unknown) =>
    Object.entries(edited).map(([field, value]) => [
      field,
      withUnknownFields(schemaOf(field), former[field], value),
    ]);

  if (schema instanceof z.ZodRecord) return Object.fromEntries(within(() => schema.valueType));
  if (!(schema instanceof z.ZodObject)) return edited;
  const unknown = Object.entries(former).filter(([field]) => !Object.hasOwn(schema.shape, field));
  return Object.fromEntries([...unknown, ...within((field) => schema.shape[field])]);
}

/** Leaves out what a strict part of the schema would refuse. Only the server can tell it from a misspelling. */
export function withoutUnknownFields(schema: unknown, value: unknown): unknown {
  if (!(schema instanceof z.ZodObject) || !isObject(value)) return value;
  const isStrict = schema.def.catchall instanceof z.ZodNever;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([field]) => !isStrict || Object.hasOwn(schema.shape, field))
      .map(([field, part]) => [field, withoutUnknownFields(schema.shape[field], part)]),
  );
}

/** The schema that names a record's fields. A Replaced version's are those of the record inside it. */
export function knownFields(kind: string, key: string, data: unknown): z.ZodType {
  if (!isKind(kind)) return z.unknown();
  if (kind === historyKind && isObject(data)) {
    return z.object({ data: knownFields(String(data.kind), String(data.key), data.data) });
  }
  return schemaOf(kind, key);
}
