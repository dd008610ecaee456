import { randomUUID } from 'node:crypto';

export const VALID_BODY_HTML = `<p>${'A sentence about a film. '.repeat(5).trim()}</p>`;

export function sendPublication(user, articleId, overrides = {}) {
  const defaults = { title: 'A valid title', bodyHtml: VALID_BODY_HTML, tag: 'opinion' };
  return user.api.post(`/articles/${articleId}/publish`).send({ ...defaults, ...overrides });
}

export async function publishArticle(user, overrides = {}) {
  const response = await sendPublication(user, randomUUID(), overrides).expect(200);
  return response.body;
}

export function saveArticleDraft(user, articleId, changes) {
  return user.api.put(`/articles/${articleId}`).send(changes);
}

export function createFigureHtml(imageId, caption = '') {
  return `<figure><img data-image-id="${imageId}"><figcaption>${caption}</figcaption></figure>`;
}
