import { expect, test } from 'vitest';
import { STORED_DATA } from '../../src/pages/privacyStoredData';
import { setUpServer } from '../support/fixtures';

const PERSONAL_COLUMNS = ['user_id', 'email', 'apple_subject', 'push_token'];

const server = await setUpServer({
  OPERATOR_NAME: 'Reels & <Co>',
  OPERATOR_CONTACT: 'help@example.com',
  TERMS_URL: 'https://example.com/terms',
});

test('the policy covers exactly the tables that identify a person', async () => {
  const tables = await server.context.db.introspection.getTables();
  const expectedNames = tables
    .filter(
      ({ isView, columns }) =>
        !isView &&
        columns.some(column => PERSONAL_COLUMNS.includes(column.name)),
    )
    .map(table => table.name);
  expect(STORED_DATA.flatMap(entry => entry.tables).sort()).toEqual(
    expectedNames.sort(),
  );
});

test.each([
  'run by Reels &amp; &lt;Co&gt;',
  'href="mailto:help@example.com"',
  'href="https://example.com/terms"',
  'href="https://api.forereel.example/delete-account"',
  '180 days after you last use the app',
])('the page contains %s', async expectedHtml => {
  expect((await server.api.inject('/privacy')).body).toContain(expectedHtml);
});

test("the app reads the operator's details without a session", async () => {
  expect((await server.api.inject('/about')).json()).toEqual({
    operator_name: 'Reels & <Co>',
    operator_contact: 'help@example.com',
    terms_url: 'https://example.com/terms',
    catalogue_credit: null,
  });
});
