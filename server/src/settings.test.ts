import { expect, test } from 'vitest';

import { readSettings, serverSettings } from './settings';

const good = {
  DATABASE_URL: 'postgres://app:hunter2@db.example.com/middlewater',
  SMTP_URL: 'smtps://app:hunter2@mail.example.com',
  MAIL_FROM: 'Middlewater <hello@example.com>',
  TOKEN_SECRET: 's'.repeat(32),
  DATA_KEY: `${Buffer.alloc(32, 7).toString('base64')}\n`,
  PORT: '3000',
};

const read = (changed) => readSettings(serverSettings, { ...good, ...changed });

test('reads good settings, and treats an empty optional one as unset', () => {
  expect(read({ SUPPORT_EMAIL: '', TRUST_PROXY: '10.0.0.5, fd00::/8' })).toMatchObject({
    DATA_KEY: Buffer.alloc(32, 7),
    PORT: 3000,
    SUPPORT_EMAIL: undefined,
    TRUST_PROXY: ['10.0.0.5', 'fd00::/8'],
  });
});

test.each(Object.keys(good))('%s has no default', (name) => {
  expect(() => read({ [name]: undefined })).toThrow(new Error(`${name} is not set.`));
});

test.each([
  ['DATABASE_URL', 'mysql://app:hunter2@db'],
  ['SMTP_URL', 'mail.example.org:25'],
  ['MAIL_FROM', 'nobody'],
  ['SUPPORT_EMAIL', 'a@example.org, b@example.org'],
  ['TOKEN_SECRET', 'hunter2'],
  ['DATA_KEY', Buffer.alloc(16).toString('base64')],
  ['OLD_DATA_KEY', 'ab'.repeat(32)],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '3'],
])('a wrong %s is named, and its value is not repeated', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} must .*$`));
  expect(() => read({ [name]: value })).not.toThrow(value);
});
