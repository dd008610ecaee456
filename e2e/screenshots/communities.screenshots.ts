import type { Page } from '@playwright/test';

import { createCommunity } from '../support/communities';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { createUser } from '../support/users';

async function saveWhenLoaded(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await saveScreenshot(page, name);
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('communities of an owner', async ({ page, messages, signInAsDemoUser }) => {
  const { common, communities, posts } = messages;
  await signInAsDemoUser('member');
  await page.goto('/communities', { waitUntil: 'networkidle' });
  await saveWhenLoaded(page, 'communities');

  await pressButton(page, 'The Subtitle Club');
  await saveWhenLoaded(page, 'community');

  await pressButton(page, /^Argentina week/);
  await saveWhenLoaded(page, 'community-post');
  await pressButton(page, common.back);

  await pressButton(page, posts.prompt);
  await pressButton(page, posts.composer.linkTitle);
  await page.getByRole('searchbox').fill('roma');
  await pressButton(page, /^Roma 2018/);
  await saveWhenLoaded(page, 'community-composer');
  await pressButton(page, common.close);

  await pressButton(page, common.moreOptions);
  await saveWhenLoaded(page, 'community-menu');
  await pressButton(page, communities.members.manage);
  await page.getByRole('tab', { name: communities.members.banned }).waitFor();
  await saveWhenLoaded(page, 'community-members');
  await pressButton(page, common.back);

  await pressButton(page, common.moreOptions);
  await pressButton(page, communities.transfer.action);
  await pressButton(page, /@/);
  await saveWhenLoaded(page, 'community-transfer');
});

test('communities of a new member', async ({ page, messages, user }) => {
  const { form, errors, tabs } = messages.communities;
  await page.goto('/communities', { waitUntil: 'networkidle' });
  await saveWhenLoaded(page, 'communities-discover');

  await page.getByRole('tab', { name: tabs.joined }).click();
  await saveWhenLoaded(page, 'communities-empty');

  await pressButton(page, form.newHeading);
  await page.getByRole('textbox', { name: form.name }).fill('the subtitle club');
  await pressButton(page, form.create);
  await page.getByText(errors.community_name_taken).waitFor();
  await saveWhenLoaded(page, 'community-form');

  const owner = await createUser();
  const { id } = await createCommunity(owner);
  await owner.api.PUT('/communities/{id}/bans/{userId}', {
    params: { path: { id, userId: user.id } },
  });
  await page.goto(`/communities/${id}`);
  await page.getByText(errors.banned_from_community).waitFor();
  await saveWhenLoaded(page, 'community-removed');
  await owner.api.DELETE('/communities/{id}', { params: { path: { id } } });
});

test('grouped search', async ({ page, messages }) => {
  await page.goto('/explore');
  await page.getByRole('searchbox').fill('cine');
  await page.getByRole('searchbox').press('Enter');
  await saveWhenLoaded(page, 'search-groups');

  await page.getByRole('searchbox').fill('mateo');
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('group', { name: messages.search.filters.users }).waitFor();
  await saveWhenLoaded(page, 'search-members');

  await pressButton(page, messages.common.clearSearch);
  await saveWhenLoaded(page, 'search-recent');

  await page.getByRole('searchbox').fill('a');
  await page.getByRole('radio', { name: messages.search.filters.lists }).click();
  await saveWhenLoaded(page, 'search-lists');
});
