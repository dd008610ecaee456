export function followUser(follower, followee) {
  return follower.api.put(`/users/${followee.id}/follow`).expect(204);
}
