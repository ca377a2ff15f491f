import type { Page } from '@playwright/test';
import { getControl, getField } from './app';
import { PASSWORD } from './marketplace';

/** `dobDigits` is typed key by key, as on a number pad. */
export async function fillSignUpForm(
  page: Page,
  { email = 'maya@example.com', dobDigits = '04181994', country = 'United States' } = {},
) {
  await getField(page, 'Date of birth').pressSequentially(dobDigits);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getControl(page, country, 'radio').click();
}
