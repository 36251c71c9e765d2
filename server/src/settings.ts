// The server's settings, read from the environment. No secret has a default.
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const setting = z.string({ error: 'is not set' });

const url = (protocol: RegExp, example: string) =>
  setting.refine((value) => protocol.test(value) && URL.canParse(value), `must look like ${example}`);

const mailbox = setting.regex(
  /^(?:[^\s<>@,]+@[^\s<>@,]+|[^<>\n\r]*<[^\s<>@,]+@[^\s<>@,]+>)$/,
  'must look like hello@example.com or Middlewater <hello@example.com>',
);

const dataKey = setting
  .regex(/^[\w+/-]{43}=?$/, 'must be 32 bytes in base64, as from `openssl rand -base64 32`')
  .transform((encoded) => Buffer.from(encoded, 'base64'));

export const storageSettings = z.object({
  DATABASE_URL: setting.regex(
    /^postgres(ql)?:\/\//,
    'must look like postgres://user:password@host:5432/name',
  ),
  DATA_KEY: dataKey,
  OLD_DATA_KEY: dataKey.optional(),
});

export const serverSettings = storageSettings.extend({
  SMTP_URL: url(/^smtps?:\/\/./, 'smtps://user:password@host:465'),
  MAIL_FROM: mailbox,
  SUPPORT_EMAIL: mailbox.optional(),
  TOKEN_SECRET: setting.min(32, 'must be at least 32 characters, as from `openssl rand -base64 32`'),
  PORT: setting
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be a number from 0 to 65535')
    .transform(Number),
  HOST: setting.default('0.0.0.0'),
  TRUST_PROXY: setting
    .transform((list) => list.split(/\s*,\s*/))
    .refine(
      (proxies) =>
        proxies.every((proxy) => /[.:]/.test(proxy) && (ipaddr.isValid(proxy) || ipaddr.isValidCIDR(proxy))),
      'must list addresses or ranges, like 10.0.0.5,192.168.0.0/16',
    )
    .optional(),
});

/** Throws with a line for each setting that is missing or wrong, and never repeats a value. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.Dict<string>) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
  );
}
