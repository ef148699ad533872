import * as v from 'valibot';
import type { KeyValueStorage } from './keyValueStorage';

export interface StoredValue<Value> {
  key: string;
  /** Raising it requires a migration from the previous version in `readStoredValue`. */
  version: number;
  schema: v.GenericSchema<unknown, Value>;
  /** For what users created: when `schema` rejects the value, this keeps the readable part. */
  recoverySchema?: v.GenericSchema<unknown, Value>;
}

function parseStoredText<Value>(
  text: string,
  version: number,
  schema: v.GenericSchema<unknown, Value>,
): Value | undefined {
  const envelopeSchema = v.object({ version: v.literal(version), value: schema });
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), text);
  return result.success ? result.output.value : undefined;
}

export interface ReadResult<Value> {
  /** Absent when nothing readable is stored. */
  value?: Value;
  /** The stored text, when users created it and `value` does not hold all of it. */
  unreadableText?: string;
}

/** Rejects when the storage fails. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  { key, version, schema, recoverySchema }: StoredValue<Value>,
): Promise<ReadResult<Value>> {
  const text = await storage.getItem(key);
  if (text === null) return {};

  const value = parseStoredText(text, version, schema);
  if (value !== undefined || !recoverySchema) return { value };
  return { value: parseStoredText(text, version, recoverySchema), unreadableText: text };
}

/** Null deletes the stored value. */
export function writeStoredValue<Value>(
  storage: KeyValueStorage,
  { key, version }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  return value === null
    ? storage.removeItem(key)
    : storage.setItem(key, JSON.stringify({ version, value }));
}
