import { expect, type Page } from '@playwright/test';
import { createApiUser, type ApiUser, type Backend } from '../../support/apiUser';
import { requireSuccess, WARD_SETTINGS } from '../../support/wardTeam';
import { getButton, getSheet } from '../pageActions';

/** A ward whose only follower is its admin. */
export async function createSoleAdminWard(backend: Backend, settings: object = {}) {
  const admin = await createApiUser(backend, 'Daniel Reyes');
  const ward = await requireSuccess(admin.post('/wards', { ...WARD_SETTINGS, ...settings }));
  return { admin, ward };
}

export async function fetchFollows(user: ApiUser): Promise<any[]> {
  return (await requireSuccess(user.get('/me'))).follows;
}

export async function expectHome(page: Page, wardName = WARD_SETTINGS.name): Promise<void> {
  await expect(getButton(page, `${wardName}. Switch ward`)).toBeVisible();
}

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function answerDialog(page: Page, buttonName: string): Promise<void> {
  await getButton(getSheet(page), buttonName).click();
}
