import { createCommunity, joinCommunity } from './support/communities';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test('a created community opens with its creator as owner', async ({ page, user }) => {
  const name = `Club of ${user.handle}`;
  await page.goto('/communities');

  await page.getByRole('button', { name: 'New community' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Create community' }).click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByText('Owner').filter({ visible: true })).toBeVisible();
});

test('a post retried after a lost response appears once', async ({ page, user }) => {
  const body = `Greetings from ${user.handle}`;
  const community = await createCommunity(await createUser());
  await page.route(
    '**/posts/*',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.goto(`/communities/${community.id}`);
  await page.getByRole('button', { name: `Join ${community.name}` }).click();
  await page.getByRole('button', { name: 'Write a post…' }).click();
  await page.getByRole('textbox', { name: 'Your post' }).fill(body);

  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: body })).toHaveCount(1);
});

test('a member whom the owner removes moves to the Removed tab', async ({ page, user }) => {
  const community = await createCommunity(user);
  await joinCommunity(await createUser({ displayName: 'Robin Vega' }), community);
  await page.goto(`/communities/${community.id}/members`);

  await page.getByRole('button', { name: 'Remove Robin Vega' }).click();
  await page.getByRole('button', { name: 'Remove member' }).click();
  await page.getByText('Robin Vega was removed').waitFor();
  await page.getByRole('tab', { name: 'Removed' }).click();

  await expect(page.getByRole('button', { name: 'Allow back' })).toBeVisible();
});

test('a visitor who opens the community editor is offered sign-in', async ({ page }) => {
  const community = await createCommunity(await createUser());

  await page.goto(`/communities/${community.id}/edit`);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
