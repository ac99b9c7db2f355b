import { expect, it } from 'vitest';
import { parseConfiguration } from './configuration';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1/app',
  PUBLIC_URL: 'https://docs.example.com/',
  JWT_SECRET: 'x'.repeat(32),
  STORAGE_DIRECTORY: 'files',
};

it('has safe defaults', () => {
  expect(parseConfiguration(REQUIRED_SETTINGS)).toMatchObject({
    PUBLIC_URL: 'https://docs.example.com',
    HOST: '127.0.0.1',
    ALLOW_PRIVATE_WEBHOOKS: false,
    TRUSTED_PROXIES: [],
  });
});

it.each(Object.keys(REQUIRED_SETTINGS))('names a missing %s', (name) => {
  expect(() => parseConfiguration({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(new RegExp(`${name}: .*required`));
});

it.each([
  ['JWT_SECRET', 'short'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'docs.example.com'],
  ['ALLOW_SIGN_UP', 'maybe'],
  ['TRUSTED_PROXIES', 'proxy'],
])('names an invalid %s', (name, value) => {
  expect(() => parseConfiguration({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name}: must`);
});

it('names a setting that another one needs', () => {
  expect(() => parseConfiguration({ ...REQUIRED_SETTINGS, SMTP_URL: 'smtp://127.0.0.1' })).toThrow(
    'MAIL_FROM: is required with SMTP_URL',
  );
});
