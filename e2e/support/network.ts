import type { Page } from '@playwright/test';

/** Lets the server handle the next matching request, and cuts the connection before its response. */
export function dropNextResponse(
  page: Page,
  urlPattern: string,
  method = 'POST',
) {
  let isDropped = false;
  return page.route(urlPattern, async route => {
    if (isDropped || route.request().method() !== method) {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}
