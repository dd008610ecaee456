export interface Size {
  width: number;
  height: number;
}

/** In the pixels of the source image. */
export type CropArea = Size & { originX: number; originY: number };

/** A scale around the image's center, and that center's offset from the frame's, in points. */
export type ZoomTransform = {
  scale: number;
  x: number;
  y: number;
};

export const COVER_ASPECT_RATIO = 16 / 9;
export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;

function multiplySize({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor };
}

export function scaleToFit(size: Size, frame: Size): Size {
  return multiplySize(size, Math.min(frame.width / size.width, frame.height / size.height));
}

export function scaleToCover(size: Size, frame: Size): Size {
  return multiplySize(size, Math.max(frame.width / size.width, frame.height / size.height));
}

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  const maxOffset = Math.max(0, overflow / 2);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Limits the scale, and keeps an edge of `content` from being dragged inside `frame`. */
export function clampTransform(
  transform: ZoomTransform,
  content: Size,
  frame: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale, 1), MAX_SCALE);
  return {
    scale,
    x: clampOffset(transform.x, content.width * scale - frame.width),
    y: clampOffset(transform.y, content.height * scale - frame.height),
  };
}

/** Returns the part of `image` inside `frame`, when it covers the frame and is then transformed. */
export function getCropArea(image: Size, frame: Size, { scale, x, y }: ZoomTransform): CropArea {
  const pixelsPerPoint = image.width / (scaleToCover(image, frame).width * scale);
  const width = Math.max(1, Math.round(frame.width * pixelsPerPoint));
  const height = Math.max(1, Math.round(frame.height * pixelsPerPoint));

  function getOrigin(offset: number, overflow: number): number {
    return Math.floor(overflow / 2 - clampOffset(offset * pixelsPerPoint, overflow));
  }

  return {
    originX: getOrigin(x, image.width - width),
    originY: getOrigin(y, image.height - height),
    width,
    height,
  };
}
