import { expect, test } from 'vitest';
import { parseConfig } from '../src/config';
import { BASE_ENVIRONMENT } from './support/server';

const ENVIRONMENT = {
  ...BASE_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/forereel',
};

test('names every missing variable at once', () => {
  expect(() => parseConfig({})).toThrow(
    /DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM/s,
  );
});

test('names an invalid variable', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, PORT: 'eighty' })).toThrow('PORT');
});

test('treats an empty variable as unset', () => {
  expect(
    parseConfig({ ...ENVIRONMENT, PUSH_GATEWAY_URL: '' }).PUSH_GATEWAY_URL,
  ).toBeUndefined();
});
