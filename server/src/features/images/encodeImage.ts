import sharp from 'sharp';

import { HttpError } from '../../http/HttpError.ts';
import { LIMITS } from '../../limits.ts';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const { maxPixels, maxStoredDimension } = LIMITS.image;

interface EncodedImage {
  data: Buffer;
  width: number;
  height: number;
  dominantColor: string;
}

function throwUnsupportedImage(): never {
  throw new HttpError(400, 'image_unsupported', 'file is not a valid JPEG, PNG or WebP image');
}

/** Reads only the header, so that an oversized image is refused without being decoded. */
async function validateHeader(file: Buffer): Promise<void> {
  const { format, width, height } = await sharp(file, { limitInputPixels: false }).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throwUnsupportedImage();

  const pixelCount = width * height;
  if (pixelCount > maxPixels) {
    const detail = `pixelCount=${pixelCount} exceeds maxPixels=${maxPixels}`;
    throw new HttpError(413, 'image_too_large', detail);
  }
}

async function computeAverageColor(image: Buffer): Promise<string> {
  const pixel = await sharp(image).flatten().resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return `#${pixel.toString('hex')}`;
}

/** Returns `file` as an upright WebP within `maxStoredDimension`. sharp drops all metadata. */
export async function encodeImage(file: Buffer): Promise<EncodedImage> {
  try {
    await validateHeader(file);
    const { data, info } = await sharp(file, { failOn: 'error' })
      .rotate()
      .resize(maxStoredDimension, maxStoredDimension, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer({ resolveWithObject: true });
    const dominantColor = await computeAverageColor(data);
    return { data, width: info.width, height: info.height, dominantColor };
  } catch (error) {
    if (error instanceof HttpError) throw error;
    return throwUnsupportedImage();
  }
}
