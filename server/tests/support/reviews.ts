export const REVIEW_CONTENT = {
  ratingScore: 4,
  body: 'Slow to start, then impossible to leave.',
  spoiler: false,
};

export function sendReview(user, title, overrides = {}) {
  return user.api
    .post(`/titles/${title.id}/review/publish`)
    .send({ ...REVIEW_CONTENT, ...overrides });
}

export async function publishReview(user, title, overrides = {}) {
  const response = await sendReview(user, title, overrides).expect(200);
  return response.body;
}

export async function getReview(api, review) {
  const response = await api.get(`/reviews/${review.id}`).expect(200);
  return response.body;
}
