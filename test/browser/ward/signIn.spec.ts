import { expect, type Page } from '@playwright/test';
import { createApiUser, generateEmail } from '../../support/apiUser';
import { requireSuccess } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getText, signInByMail } from '../pageActions';
import { createSoleAdminWard, expectHeading, expectHome } from './wardActions';

const CODE_LABEL = 'Six-digit code';

async function requestCode(page: Page, email: string): Promise<void> {
  await getField(page, 'Email address').fill(email);
  await getButton(page, 'Send code').click();
  await expectHeading(page, 'Check your email');
}

function getWrongCode(correctCode: string): string {
  return correctCode === '000000' ? '111111' : '000000';
}

test('Privacy opens before sign-in, and Back keeps the typed address', async ({ openDevice }) => {
  const page = await openDevice();
  await getField(page, 'Email address').fill('joy@example.org');

  await getButton(page, 'Privacy').click();
  await expectHeading(page, 'What Prelude keeps');
  await getButton(page, 'Back').click();

  await expectHeading(page, 'Sign in with your email');
  await expect(getField(page, 'Email address')).toHaveValue('joy@example.org');
});

test('a malformed address is refused beside its field', async ({ openDevice }) => {
  const page = await openDevice();

  await getField(page, 'Email address').fill('joy@example');
  await getButton(page, 'Send code').click();

  await expect(page.getByRole('alert')).toHaveText('Enter an email address, like name@example.com.');
  await expect(getField(page, 'Email address')).toHaveValue('joy@example');
});

test('a wrong code is refused and kept, and pasting the mail’s subject replaces it', async ({
  stack,
  openDevice,
}) => {
  const email = generateEmail();
  const page = await openDevice(undefined, { permissions: ['clipboard-read', 'clipboard-write'] });
  await requestCode(page, email);
  const wrongCode = getWrongCode(stack.smtp.getSignInCode(email));
  await getField(page, CODE_LABEL).pressSequentially(wrongCode);
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');
  await expect(getField(page, CODE_LABEL)).toHaveValue(wrongCode);

  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    stack.smtp.findLatestMessage(email)!.subject!,
  );
  await getField(page, CODE_LABEL).press('ControlOrMeta+v');

  await expectHeading(page, 'What’s your name?');
});

test('Resend code mails a new code that signs in', async ({ stack, openDevice }) => {
  const { email } = await createApiUser(stack);
  const page = await openDevice();
  await requestCode(page, email);
  const firstMessage = stack.smtp.findLatestMessage(email);

  await getButton(page, 'Resend code').click();

  await expect(getText(page, 'A new code is on its way')).toBeVisible();
  expect(stack.smtp.findLatestMessage(email)).not.toBe(firstMessage);
  await getField(page, CODE_LABEL).fill(stack.smtp.getSignInCode(email));
  await expectHeading(page, 'Find your ward');
});

test('Change address returns to the typed address, and the code goes to the corrected one', async ({
  stack,
  openDevice,
}) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice();
  await requestCode(page, `x${admin.email}`);

  await getButton(page, 'Change address').click();

  await expect(getField(page, 'Email address')).toHaveValue(`x${admin.email}`);
  await signInByMail(page, stack.smtp, admin.email);
  await expectHome(page);
});

test('the browser’s Back button returns from code entry to the address', async ({ openDevice }) => {
  const email = generateEmail();
  const page = await openDevice();
  await requestCode(page, email);

  await page.goBack();

  await expect(getField(page, 'Email address')).toHaveValue(email);
});

test('an expired session asks the same address to sign in again', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin);
  await expectHome(page);

  await requireSuccess(admin.post('/auth/sign-out'));
  await page.reload();

  await expect(getText(page, 'Please sign in again')).toBeVisible();
  await expect(getField(page, 'Email address')).toHaveValue(admin.email);
  await signInByMail(page, stack.smtp, admin.email);
  await expectHome(page);
});
