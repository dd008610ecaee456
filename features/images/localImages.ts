import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ApiError, HTTP_STATUS } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';

import { scaleToFit, type CropArea, type Size } from './imageGeometry';

const JPEG_QUALITY = 0.85;
const MAX_SIZE = {
  width: LIMITS.image.maxStoredDimension,
  height: LIMITS.image.maxStoredDimension,
};

export type LocalImage = Size & { uri: string };

/** Uses the code that the server would return, so that the user reads the same explanation. */
function throwUnsupportedImage(cause: unknown): never {
  throw new ApiError({
    status: HTTP_STATUS.noResponse,
    code: 'image_unsupported',
    detail: `decoding the picked file failed with ${String(cause)}`,
  });
}

/** Opens the system photo picker, which needs no permission. Resolves to null when it is canceled. */
export async function pickImage(): Promise<LocalImage | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    shouldDownloadFromNetwork: true,
  }).catch(throwUnsupportedImage);
  return assets?.[0] ?? null;
}

/** Crops and downscales `image`, which may be HEIC, and resolves to the URI of a JPEG file. */
export async function convertToJpeg(image: LocalImage, cropArea?: CropArea): Promise<string> {
  const context = ImageManipulator.manipulate(image.uri);
  if (cropArea) context.crop(cropArea);

  const size = cropArea ?? image;
  const maxWidth = Math.ceil(scaleToFit(size, MAX_SIZE).width);
  if (size.width > maxWidth) context.resize({ width: maxWidth });

  const bitmap = await context.renderAsync().catch(throwUnsupportedImage);
  const { uri } = await bitmap.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  bitmap.release();
  return uri;
}
