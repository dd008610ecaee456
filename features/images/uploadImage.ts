import { api, unwrapResponse } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { createUploadRequest, type UploadOptions } from '@/lib/api/uploadFile';

export async function uploadImage(
  jpegUri: string,
  options: UploadOptions,
): Promise<Schemas['UploadedImage']> {
  const request = await createUploadRequest({ uri: jpegUri, name: 'image.jpg' }, options);
  return unwrapResponse(api.POST('/images', request));
}
