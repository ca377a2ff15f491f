import type { Page } from '@playwright/test';

/** Starts the app as after a fresh install, signed in when `session` is given. */
export async function launchApp(page: Page, apiBaseUrl: string, session?: { token; user }) {
  const storedItems = { 'preview:apiBaseUrl': apiBaseUrl };
  if (session) {
    storedItems['persist:session'] = JSON.stringify({
      token: JSON.stringify(session.token),
      user: JSON.stringify(session.user),
      _persist: '{"version":1}',
    });
  }
  // Storage is written from an empty page of the same origin, so that a reload keeps later changes.
  const emptyPageUrl = `${process.env.PREVIEW_URL}empty`;
  await page.route(emptyPageUrl, route => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(emptyPageUrl);
  await page.evaluate(items => {
    localStorage.clear();
    Object.assign(localStorage, items);
  }, storedItems);
  await page.goto(process.env.PREVIEW_URL);
  await page.waitForFunction(() => window.navigationRef?.isReady());
}

export function openScreen(page: Page, name: string, params?: object) {
  return page.evaluate(route => window.navigationRef.navigate(route.name, route.params), {
    name,
    params,
  });
}

/** Finds a control on the current screen by its exact accessible name or a pattern. */
export function getControl(page: Page, name: string | RegExp, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

/** Finds text on the current screen. Screens lower in the stack stay in the page, hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getField(page: Page, label: string) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input:visible, textarea:visible'));
}
