import { randomUUID } from 'node:crypto';

export function sendComment(user, parent, { id = randomUUID(), ...fields } = {}) {
  return user.api.put(`/comments/${id}`).send({ parentId: parent.id, body: 'Agreed.', ...fields });
}

export async function createComment(user, parent, fields) {
  const response = await sendComment(user, parent, fields).expect(200);
  return response.body;
}

export function createReply(user, comment, fields) {
  return createComment(user, { id: comment.parentId }, { replyToId: comment.id, ...fields });
}

export function deleteComment(user, comment) {
  return user.api.delete(`/comments/${comment.id}`).expect(204);
}

export function likeContent(user, content) {
  return user.api.put(`/contents/${content.id}/like`).expect(200);
}

export function unlikeContent(user, content) {
  return user.api.delete(`/contents/${content.id}/like`).expect(200);
}
