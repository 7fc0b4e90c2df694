import { z } from 'zod';

export interface Collection<Data> {
  schema: z.ZodType<Data>;
  /** Append-only. The function at index i upgrades version i + 1 to version i + 2. */
  migrations: readonly ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });
type Envelope = z.infer<typeof envelopeSchema>;

type DecodeResult<Data> =
  | { status: 'ok'; data: Data }
  | { status: 'newer' }
  | { status: 'unreadable'; path: PropertyKey[] };

export function encodeCollection<Data>(collection: Collection<Data>, data: Data): Envelope {
  return { version: collection.migrations.length + 1, data };
}

export function decodeCollection<Data>(
  collection: Collection<Data>,
  value: unknown,
): DecodeResult<Data> {
  const envelope = envelopeSchema.safeParse(value);
  if (!envelope.success) return { status: 'unreadable', path: [] };

  const { version, data } = envelope.data;
  if (version > collection.migrations.length + 1) return { status: 'newer' };

  const migratedData = collection.migrations
    .slice(version - 1)
    .reduce((oldData, migrate) => migrate(oldData), data);
  const result = collection.schema.safeParse(migratedData);
  return result.success
    ? { status: 'ok', data: result.data }
    : { status: 'unreadable', path: result.error.issues[0]?.path ?? [] };
}
