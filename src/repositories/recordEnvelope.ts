import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

type DecodedValue<Data> = { status: 'valid'; record: Data } | { status: 'corrupt' | 'newerVersion' };

export function encodeRecord(record: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: record });
}

export function decodeRecord<Data>(value: string, schema: z.ZodType<Data>): DecodedValue<Data> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(value));
    if (version > FORMAT_VERSION) return { status: 'newerVersion' };
    return { status: 'valid', record: schema.parse(data) };
  } catch {
    return { status: 'corrupt' };
  }
}
