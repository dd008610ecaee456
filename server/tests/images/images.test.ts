import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { removeUnreferencedImages } from '../../src/features/images/service.ts';
import { signUrl } from '../../src/http/signedUrls.ts';
import { LIMITS } from '../../src/limits.ts';
import {
  createFigureHtml,
  publishArticle,
  saveArticleDraft,
  VALID_BODY_HTML,
} from '../support/articles.ts';
import { hideContent } from '../support/contents.ts';
import { createCanvas, postImage, uploadImage } from '../support/images.ts';
import { db, services, visitor } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

let user;
let image;
let unsignedUrl;

beforeEach(async () => {
  user = await createUser();
  image = await uploadImage(user);
  unsignedUrl = `/images/${image.id}.webp`;
});

async function fetchMetadata(url) {
  const { body } = await visitor.get(url).expect(200);
  return sharp(body).metadata();
}

function publishWithImage() {
  return publishArticle(user, { bodyHtml: VALID_BODY_HTML + createFigureHtml(image.id) });
}

describe('uploading', () => {
  it.each(['jpeg', 'png', 'webp'])(
    'stores a %s as a WebP of at most 2,048 pixels',
    async (format) => {
      const { body } = await postImage(
        user,
        await createCanvas(4096, 64).toFormat(format).toBuffer(),
      );

      expect(await fetchMetadata(body.mediaUrl)).toMatchObject({
        format: 'webp',
        width: 2048,
        height: 32,
      });
    },
  );

  it('serves a thumbnail', async () => {
    const { body } = await postImage(user, await createCanvas(720, 100).png().toBuffer());

    expect(await fetchMetadata(body.thumbUrl)).toMatchObject({ width: 360 });
  });

  it('applies the EXIF orientation', async () => {
    const file = await createCanvas(64, 36).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { body } = await postImage(user, file);

    expect(body).toMatchObject({ width: 36, height: 64 });
  });

  it('strips metadata', async () => {
    const file = await createCanvas()
      .withExif({ IFD0: { Artist: 'Lu' } })
      .jpeg()
      .toBuffer();

    const { body } = await postImage(user, file);

    expect((await fetchMetadata(body.mediaUrl)).exif).toBeUndefined();
  });

  it.each([
    ['text', () => Buffer.from('not an image')],
    ['an empty file', () => Buffer.alloc(0)],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a GIF', () => createCanvas().gif().toBuffer()],
  ])('refuses %s', async (_description, createFile) => {
    const { body } = await postImage(user, await createFile());

    expect(body).toMatchObject({ status: 400, code: 'image_unsupported' });
  });

  it('refuses more than 50 megapixels', async () => {
    const { body } = await postImage(
      user,
      await createCanvas(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer(),
    );

    expect(body).toMatchObject({ status: 413, code: 'image_too_large' });
  });

  it('refuses more than 10 MB', async () => {
    await postImage(user, Buffer.alloc(LIMITS.image.maxBytes + 1)).expect(413);
  });

  it('refuses a request without a file', async () => {
    await user.api.post('/images').expect(400);
  });

  it('refuses a malformed multipart body', async () => {
    await user.api.post('/images').type('multipart/form-data; boundary=a').send('--a').expect(400);
  });

  it('refuses a visitor before parsing the body', async () => {
    await visitor.post('/images').type('multipart/form-data; boundary=a').send('--a').expect(401);
  });
});

describe('access', () => {
  it("serves a published article's image without a signature", async () => {
    await publishWithImage();

    await visitor.get(unsignedUrl).expect(200);
  });

  it("serves a published article's cover without a signature", async () => {
    await publishArticle(user, { coverImageId: image.id });

    await visitor.get(unsignedUrl).expect(200);
  });

  it('serves an avatar without a signature', async () => {
    await db.query('UPDATE users SET avatar_image_id = $1 WHERE id = $2', [image.id, user.id]);

    await visitor.get(unsignedUrl).expect(200);
  });

  it('withholds an image that only the unpublished edit of an article shows', async () => {
    const article = await publishArticle(user);
    await saveArticleDraft(user, article.id, {
      bodyHtml: createFigureHtml(image.id),
      coverImageId: image.id,
    });

    await visitor.get(unsignedUrl).expect(404);
  });

  it.each([
    ['hidden', (article) => hideContent(article)],
    ['unpublished', (article) => user.api.post(`/articles/${article.id}/unpublish`)],
    ['deleted', (article) => user.api.delete(`/articles/${article.id}`)],
  ])('withholds the image of an article that is %s', async (_status, withdrawArticle) => {
    await withdrawArticle(await publishWithImage());

    await visitor.get(unsignedUrl).expect(404);
  });

  it("signs the images of the author's draft", async () => {
    const { body } = await saveArticleDraft(user, randomUUID(), {
      bodyHtml: createFigureHtml(image.id),
    });

    await visitor.get(body.bodyImages[0].mediaUrl).expect(200);
  });

  it('signs the cover of a hidden article for its author', async () => {
    const article = await publishArticle(user, { coverImageId: image.id });
    await hideContent(article);

    const { body } = await user.api.get(`/articles/${article.id}`);

    await visitor.get(body.coverUrl).expect(200);
  });

  it('refuses an expired signature', async () => {
    await visitor.get(signUrl(services.secret, unsignedUrl, subDays(new Date(), 3))).expect(404);
  });

  it("refuses another image's signature", async () => {
    const otherImage = await uploadImage(user);

    await visitor.get(otherImage.mediaUrl.replace(otherImage.id, image.id)).expect(404);
  });

  it.each([
    ['missing', () => randomUUID()],
    ["another user's", () => image.id],
  ])('saves a draft without an image that is %s', async (_description, getImageId) => {
    const changes = {
      bodyHtml: createFigureHtml(getImageId(), 'Caption'),
      coverImageId: getImageId(),
    };

    const { body } = await saveArticleDraft(await createUser(), randomUUID(), changes);

    expect(body).toMatchObject({ bodyHtml: '<p>Caption</p>', bodyImages: [], coverUrl: null });
  });
});

describe('cleanup', () => {
  async function runCleanupAfter(dayCount) {
    await db.query('UPDATE images SET last_referenced_at = $2 WHERE id = $1', [
      image.id,
      subDays(new Date(), dayCount),
    ]);
    await removeUnreferencedImages(services);
  }

  function hasImageFiles() {
    return services.storage.hasFile(`images/${image.id}`);
  }

  it.each([
    [29, true],
    [31, false],
  ])('after %i unreferenced days, leaves hasFiles=%s', async (dayCount, expected) => {
    await runCleanupAfter(dayCount);

    expect(await hasImageFiles()).toBe(expected);
  });

  it('keeps an old image that a draft shows', async () => {
    await saveArticleDraft(user, randomUUID(), { bodyHtml: createFigureHtml(image.id) });

    await runCleanupAfter(31);

    expect(await hasImageFiles()).toBe(true);
  });

  it("removes a deleted account's files", async () => {
    await publishWithImage();
    await db.query('DELETE FROM users WHERE id = $1', [user.id]);

    await runCleanupAfter(0);

    expect(await hasImageFiles()).toBe(false);
  });
});
