import path from 'node:path';

import { chooseFile } from './support/chooseFile';
import { expect, test } from './support/fixtures';
import { REPOSITORY_DIRECTORY } from './support/servers';
import { signInWithEmail } from './support/signIn';
import { createUniqueEmail, createUser, readBody } from './support/users';

test('a visitor who taps Follow is a follower after signing up', async ({ page }) => {
  const author = await createUser({ displayName: 'Ana Souza' });
  await page.goto(`/users/${author.id}`);
  await page.getByRole('button', { name: 'Follow Ana Souza' }).click();

  await signInWithEmail(page, createUniqueEmail());

  await expect(page.getByRole('button', { name: '1 Follower', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Following Ana Souza' })).toBeVisible();
});

test('unfollowing in the list lowers the count on the profile', async ({ page, user }) => {
  const { id } = await createUser({ displayName: 'Ana Souza' });
  await user.api.PUT('/users/{id}/follow', { params: { path: { id } } });
  await page.goto('/profile');
  await page.getByRole('button', { name: '1 Following' }).click();

  await page.getByRole('button', { name: 'Following Ana Souza' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: '0 Following' })).toBeVisible();
});

test('an edited bio and city show on the profile', async ({ page, user }) => {
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Bio' }).fill('<b>Third row</b>');
  await page.getByRole('textbox', { name: 'City' }).fill('Recife');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(`@${user.handle} · Recife`)).toBeVisible();
  await expect(page.getByText('<b>Third row</b>')).toBeVisible();
});

test('a cropped photo becomes the avatar', async ({ page, user }) => {
  const photoPath = path.join(REPOSITORY_DIRECTORY, 'assets/icon.png');
  await page.goto('/settings/profile');
  await chooseFile(page, page.getByRole('button', { name: 'Add a photo' }), photoPath);
  await page.getByRole('button', { name: 'Use photo' }).click();
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => readBody(user.api.GET('/me'))).not.toMatchObject({ avatarUrl: null });
});

test('a contact finds a member by another form of their number', async ({
  page,
  user,
  openSecondDevice,
}) => {
  await page.goto('/find-friends');
  await page.getByRole('switch', { name: 'Let friends find me' }).click();
  await page.getByRole('button', { name: 'Phone number' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+52 55 1234 5678');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Added')).toBeVisible();
  const friendPage = await openSecondDevice(await createUser());
  friendPage.once('dialog', (dialog) => void dialog.accept('+521 (55) 1234-5678'));
  await friendPage.goto('/find-friends');

  await friendPage.getByRole('button', { name: 'Check my contacts' }).click();

  await expect(friendPage.getByTestId('contact-matches')).toContainText(`@${user.handle}`);
});
