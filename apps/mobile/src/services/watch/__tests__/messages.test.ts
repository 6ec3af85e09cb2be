import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as z from 'zod';

import { ENVELOPE_KEY, watchAnswerSchema, watchMessages } from '../messages';

const swift = readFileSync(join(__dirname, '../../../../targets/watch/Messages.swift'), 'utf8');

function swiftType(schema: z.core.$ZodType): string {
  if (schema instanceof z.ZodOptional) return `${swiftType(schema.unwrap()).replace(/\?$/, '')}?`;
  if (schema instanceof z.ZodNullable) return `${swiftType(schema.unwrap())}?`;
  if (schema instanceof z.ZodArray) return `[${swiftType(schema.element)}]`;
  const struct = Object.entries(watchMessages).find(([, message]) => message === schema)?.[0];
  const scalars: Record<string, string> = { string: 'String', enum: 'String', number: 'Double', boolean: 'Bool' };
  return struct ?? scalars[schema._zod.def.type]!;
}

test("the Swift structs have exactly the messages' fields and types", () => {
  const declared = [...swift.matchAll(/struct (\w+): Codable[^{]*\{([^}]*)\}/g)].map(([, name, body]) => [
    name,
    body!.trim().split(/\n\s*/),
  ]);
  const expected = Object.entries(watchMessages).map(([name, { shape }]) => [
    name,
    Object.entries(shape).map(([field, schema]) => `let ${field}: ${swiftType(schema)}`),
  ]);
  expect(declared).toEqual(expected);
});

test('the Swift side uses the same envelope and answers', () => {
  expect(swift).toContain(`let envelopeKey = "${ENVELOPE_KEY}"`);
  for (const answer of watchAnswerSchema.options) expect(swift).toContain(`let ${answer}Answer = "${answer}"`);
});
