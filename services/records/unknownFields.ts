// Carries a newer app's fields through an edit made in this one.
import { z } from 'zod';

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
