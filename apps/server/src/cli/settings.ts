import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { emailField } from '@card-show/core';
import proxyAddr from '@fastify/proxy-addr';
import * as z from 'zod';

import { SetupError } from '../lib/refusal';

const path = z.string().transform((given) => resolve(given));
const expected = (what: string): { error: (issue: { input?: unknown }) => string } => ({
  error: ({ input }) => `is ${input === undefined ? 'missing' : 'not valid'}: set it to ${what}`,
});

const port = expected('a port number, up to 65535');

/** A bare number would be read as an address, where its writer meant a count of proxies. */
function isProxyList(text: string): boolean {
  const proxies = text.split(',').map((proxy) => proxy.trim());
  try {
    proxyAddr.compile(proxies);
    return !proxies.some((proxy) => /^\d+$/.test(proxy));
  } catch {
    return false;
  }
}

const shared = {
  PORT: z.coerce.number(port).pipe(z.int(port).min(0, port).max(65_535, port)).default(3000),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, ...expected('an address such as postgres://user:password@host/name') })
    .optional(),
  CATALOG_DIR: path.refine(existsSync, expected('a folder of catalogue packs')).optional(),
};
const logLevel = z.enum(['error', 'warn', 'info', 'silent'], expected('error, warn, info or silent'));

export const localSettings = z.object({
  ...shared,
  DATA_DIR: path.prefault('.data'),
  LOG_LEVEL: logLevel.default('warn'),
});

export const storageSettings = z.object({
  DATA_DIR: path.prefault('card-show-data'),
  DATABASE_URL: shared.DATABASE_URL,
});

const sender = expected('the sender of sign-in emails, such as "Card Show <codes@example.com>"');
const adminEmail = expected("the first admin's email address");

export const realSettings = z.object({
  ...shared,
  ...storageSettings.shape,
  LOG_LEVEL: logLevel.default('info'),
  HOST: z.string().default('0.0.0.0'),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, expected("your proxy's addresses or ranges, such as loopback,10.0.0.0/8"))
    .default('loopback'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    ...expected('a mail server, such as smtps://user:password@mail.example.com'),
  }),
  MAIL_FROM: z.string(sender).includes('@', sender),
  ADMIN_EMAIL: z
    .string(adminEmail)
    .refine((email) => emailField.safeParse(email).success, adminEmail)
    .pipe(emailField),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      abort: true,
      ...expected('the address that people open, such as https://cards.example.com'),
    })
    .refine((url) => new URL(url).pathname === '/', expected('an address with no path'))
    .transform((url) => new URL(url).origin),
});

/** Reads settings from the environment, where an empty one counts as missing, and names every fault at once. */
export function readSettings<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new SetupError(result.error.issues.map((issue) => `${issue.path.join('')} ${issue.message}.`).join('\n'));
}
