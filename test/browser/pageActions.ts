import type { Locator, Page } from '@playwright/test';
import type { SmtpCatcher } from '../support/smtpCatcher';

type Scope = Page | Locator;

/** A string must equal the whole accessible name. */
export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Scope, label: string): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Ignores the screens under the current one, which stay in the DOM. */
export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function signInByMail(
  page: Page,
  smtp: SmtpCatcher,
  email: string,
  newDisplayName?: string,
): Promise<void> {
  await getField(page, 'Email address').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Six-digit code').waitFor();
  await getField(page, 'Six-digit code').fill(smtp.getSignInCode(email));
  if (newDisplayName === undefined) return;
  await getField(page, 'Your name').fill(newDisplayName);
  await getButton(page, 'Continue').click();
}

/** Replaces window.open, so that nothing is really opened. The result reads the URLs that the app asked for. */
export async function recordOpenedUrls(page: Page): Promise<() => Promise<string[]>> {
  const openedUrls = await page.evaluateHandle(() => {
    const urls: string[] = [];
    window.open = (url) => {
      urls.push(String(url));
      return null;
    };
    return urls;
  });
  return () => openedUrls.jsonValue();
}
