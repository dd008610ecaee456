import type { Page } from '@playwright/test';

import { createCommunity, joinCommunity } from '../support/communities';
import { test } from '../support/fixtures';
import { saveLoadedScreenshot } from '../support/saveScreenshot';
import { createUser } from '../support/users';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('communities of an owner', async ({ page, messages, signInAsDemoUser }) => {
  const { common, posts } = messages;
  await signInAsDemoUser('member');
  await page.goto('/communities', { waitUntil: 'networkidle' });
  await saveLoadedScreenshot(page, 'communities');

  await pressButton(page, 'The Subtitle Club');
  await saveLoadedScreenshot(page, 'community');

  await pressButton(page, /^Argentina week/);
  await saveLoadedScreenshot(page, 'community-post');
  await pressButton(page, common.back);

  await pressButton(page, posts.prompt);
  await pressButton(page, posts.composer.linkTitle);
  await page.getByRole('searchbox').fill('roma');
  await pressButton(page, /^Roma 2018/);
  await saveLoadedScreenshot(page, 'community-composer');
});

test('managing a community', async ({ page, messages, signInAsDemoUser }) => {
  const { common, communities } = messages;
  await signInAsDemoUser('member');
  await page.goto('/communities');
  await pressButton(page, 'The Subtitle Club');
  await page.getByRole('heading', { name: 'The Subtitle Club' }).waitFor();
  await pressButton(page, common.moreOptions);
  await saveLoadedScreenshot(page, 'community-menu');
  await pressButton(page, communities.members.manage);
  await page.getByRole('tab', { name: communities.members.banned }).waitFor();
  await saveLoadedScreenshot(page, 'community-members');
  await pressButton(page, communities.ban.description.replace('%{name}', 'Jonah Chen'));
  await page.getByText(communities.ban.message).waitFor();
  await saveLoadedScreenshot(page, 'community-ban');
  await pressButton(page, common.cancel);
  await page.getByRole('tab', { name: communities.members.banned }).click();
  await saveLoadedScreenshot(page, 'community-bans');
  await pressButton(page, common.back);

  await pressButton(page, common.moreOptions);
  await pressButton(page, communities.form.editHeading);
  await page.getByRole('textbox', { name: communities.form.name }).fill('The Subtitle Society');
  await saveLoadedScreenshot(page, 'community-edit');
  await pressButton(page, common.close);
  await page.getByText(common.discard.message).waitFor();
  await saveLoadedScreenshot(page, 'community-discard');
  await pressButton(page, common.discard.confirm);

  await pressButton(page, common.moreOptions);
  await pressButton(page, communities.deletion.action);
  await page.getByText(communities.deletion.message).waitFor();
  await saveLoadedScreenshot(page, 'community-delete');
  await pressButton(page, common.cancel);

  await pressButton(page, common.moreOptions);
  await pressButton(page, communities.transfer.action);
  await pressButton(page, /@/);
  await saveLoadedScreenshot(page, 'community-transfer');
});

test('communities of a new member', async ({ page, messages, user }) => {
  const { form, errors, joined, leave, tabs } = messages.communities;
  await page.goto('/communities', { waitUntil: 'networkidle' });
  await saveLoadedScreenshot(page, 'communities-discover');

  await page.getByRole('tab', { name: tabs.joined }).click();
  await saveLoadedScreenshot(page, 'communities-empty');

  await page.getByRole('searchbox').fill('cine');
  await page.getByText('Cineclub Latinoamericano').waitFor();
  await saveLoadedScreenshot(page, 'communities-search');

  await pressButton(page, form.newHeading);
  await page.getByRole('textbox', { name: form.name }).fill('the subtitle club');
  await pressButton(page, form.create);
  await page.getByText(errors.community_name_taken).waitFor();
  await saveLoadedScreenshot(page, 'community-form');

  const owner = await createUser();
  const { id } = await createCommunity(owner);
  await joinCommunity(user, { id });
  await page.goto(`/communities/${id}`);
  await page.getByText(joined.label, { exact: true }).click();
  await page.getByText(leave.message).waitFor();
  await saveLoadedScreenshot(page, 'community-leave');

  await owner.api.PUT('/communities/{id}/bans/{userId}', {
    params: { path: { id, userId: user.id } },
  });
  await page.goto(`/communities/${id}`);
  await page.getByText(errors.banned_from_community).waitFor();
  await saveLoadedScreenshot(page, 'community-removed');
  await owner.api.DELETE('/communities/{id}', { params: { path: { id } } });
});

test('grouped search', async ({ page, messages }) => {
  await page.goto('/explore');
  await page.getByRole('searchbox').fill('cine');
  await page.getByRole('searchbox').press('Enter');
  await saveLoadedScreenshot(page, 'search-groups');

  await page.getByRole('searchbox').fill('mateo');
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('group', { name: messages.search.filters.users }).waitFor();
  await saveLoadedScreenshot(page, 'search-members');

  await pressButton(page, messages.common.clearSearch);
  await saveLoadedScreenshot(page, 'search-recent');

  await page.getByRole('searchbox').fill('a');
  await page.getByRole('radio', { name: messages.search.filters.lists }).click();
  await saveLoadedScreenshot(page, 'search-lists');
});
