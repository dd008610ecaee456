import sharp from 'sharp';

/** Returns a sharp pipeline of a solid image, to be encoded by the caller. */
export function createCanvas(width = 64, height = 36) {
  return sharp({ create: { width, height, channels: 3, background: '#336699' } });
}

export function postImage(user, file) {
  return user.api.post('/images').attach('file', file, 'photo.jpg');
}

export async function uploadImage(user) {
  const response = await postImage(user, await createCanvas().jpeg().toBuffer()).expect(200);
  return response.body;
}
