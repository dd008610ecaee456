import { randomUUID } from 'node:crypto';

export function sendCommunity(user, { id = randomUUID(), ...fields } = {}) {
  return user.api.put(`/communities/${id}`).send({ name: `Club ${id}`, ...fields });
}

export async function createCommunity(user, fields) {
  const response = await sendCommunity(user, fields).expect(200);
  return response.body;
}

export function joinCommunity(user, community) {
  return user.api.put(`/communities/${community.id}/membership`);
}

export function leaveCommunity(user, community) {
  return user.api.delete(`/communities/${community.id}/membership`);
}

export function banUser(owner, community, user) {
  return owner.api.put(`/communities/${community.id}/bans/${user.id}`);
}

export function sendPost(user, community, { id = randomUUID(), ...fields } = {}) {
  return user.api
    .put(`/posts/${id}`)
    .send({ communityId: community.id, body: 'What are we watching?', ...fields });
}

export async function createPost(user, community, fields) {
  const response = await sendPost(user, community, fields).expect(200);
  return response.body;
}
