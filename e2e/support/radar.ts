import { rateTitle } from './lists';
import { readBody, type TestUser } from './users';

/** Gives 4 stars to `titleCount` dramas. */
export async function rateDramas(user: TestUser, titleCount: number): Promise<void> {
  const { items } = await readBody(user.api.GET('/starter-titles'));
  const dramas = items.filter((title) => title.genres.includes('drama'));
  // The least popular ones, because other tests assert on the averages of well-known titles.
  for (const title of dramas.slice(-titleCount)) {
    await rateTitle(user, title.id, 4);
  }
}
