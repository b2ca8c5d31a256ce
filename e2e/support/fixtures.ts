import { randomUUID } from 'node:crypto';
import { importRows } from '@forereel/server/test/support/catalogue';
import { createSignedInClient } from '@forereel/server/test/support/client';
import { START_TIME } from '@forereel/server/test/support/server';
import { test as base, expect, type Page } from '@playwright/test';
import { DEFAULT_SWITCHES, type DevBackend } from '../../dev/server/backend';
import { setClock } from '../../dev/server/scenarios';
import { createSignInUrl } from '../../dev/server/testLogins';
import { PHONE_OPTIONS } from './chromium';
import { startBrowserStack } from './stack';

type User = Awaited<ReturnType<typeof createSignedInClient>>;

function createAppDriver(page: Page, backend: DevBackend, user: User) {
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  const getTab = (name: string) => page.getByRole('tab', { name, exact: true });

  return {
    getButton,
    getText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }),
    getFeedRow: (title: string) =>
      page.getByTestId('feed-row').filter({ hasText: title }),
    pressButton: (name: string | RegExp) => getButton(name).first().click(),
    openTab: (name: string) => getTab(name).click(),
    async searchFor(query: string) {
      await getTab('Search').click();
      await page.getByRole('searchbox').fill(query);
      // The chips appear once the results have replaced the suggestions.
      await expect(getTab('Films')).toBeVisible();
    },
    /** Signs in on a phone that has already been asked about notifications. */
    async signIn(path?: string, email = user.email) {
      await page.addInitScript(() =>
        localStorage.setItem('forereel-permission-requested', 'true'),
      );
      await page.goto(await createSignInUrl(backend, email));
      await expect(getTab('Coming Soon')).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      if (path) await page.goto(path);
    },
  };
}

interface Fixtures {
  user: User;
  app: ReturnType<typeof createAppDriver>;
  /** Imports a film with a director and an actor of its own, both named after it. */
  importFilm(title: string, dates: Record<string, string>[]): Promise<unknown>;
}

export const test = base.extend<Fixtures, { backend: DevBackend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first argument.
    async ({}, provide) => {
      const backend = await startBrowserStack(
        Date.parse(START_TIME) - Date.now(),
      );
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  baseURL: ({ backend }, provide) => provide(backend.appUrl),
  async user({ backend }, provide) {
    setClock(backend, new Date(START_TIME));
    backend.updateState({ switches: DEFAULT_SWITCHES });
    await backend.context.db.deleteFrom('sessions').execute();
    const user = await createSignedInClient(
      backend.api,
      backend.context,
      `${randomUUID().slice(0, 8)}@example.com`,
    );
    await user.send('PUT', '/settings', {
      country: 'GB',
      timezone: PHONE_OPTIONS.timezoneId,
    });
    await provide(user);
  },
  async app({ page, backend, user }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(createAppDriver(page, backend, user));
    expect(pageErrors).toEqual([]);
  },
  importFilm: ({ backend }, provide) =>
    provide((title, dates) => {
      const roles = ['Director', 'Actor'];
      return importRows(backend.context, {
        films: [{ id: title, title }],
        people: roles.map(role => ({
          id: `${title}-${role}`,
          name: `${role} ${title}`,
        })),
        credits: roles.map(role => ({
          film_id: title,
          person_id: `${title}-${role}`,
          role,
        })),
        release_dates: dates.map(date => ({
          film_id: title,
          country: 'GB',
          type: 'theatrical',
          ...date,
        })),
      });
    }),
});

export async function followPeople(
  { context }: DevBackend,
  user: User,
  count: number,
) {
  const people = await context.db
    .selectFrom('people')
    .select('id')
    .where('id', '>', 'n')
    .orderBy('id')
    .limit(count)
    .execute();
  for (const { id } of people) await user.follow('person', id);
}

/** Polls a GET response until a matcher passes. */
export function expectResponse(user: User, url: string) {
  return expect.poll(() => user.get(url));
}
