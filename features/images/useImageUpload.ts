import { onlineManager, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '@/components/showToast';
import { getErrorCodeMessage, getErrorMessage } from '@/lib/api/getErrorMessage';
import type { Schemas } from '@/lib/api/types';

import type { ImageCropperProps } from './ImageCropper';
import type { CropArea } from './imageGeometry';
import { convertToJpeg, pickImage, type LocalImage } from './localImages';
import { uploadImage } from './uploadImage';

const UPLOAD_STATUSES = {
  idle: 'idle',
  pending: 'uploading',
  error: 'failed',
  success: 'idle',
} as const;

interface ImageUploadOptions {
  /** When set, the user crops the photo first: render `ImageCropper` with `cropperProps`. */
  aspectRatio?: number;
  onUploaded: (image: Schemas['UploadedImage']) => void;
}

interface UploadAttempt {
  image: LocalImage;
  cropArea?: CropArea;
  controller: AbortController;
}

/** Picks a photo and uploads it. A failed upload keeps the photo and its crop for `retryUpload`. */
export function useImageUpload({ aspectRatio, onUploaded }: ImageUploadOptions) {
  const [imageToCrop, setImageToCrop] = useState<LocalImage | null>(null);
  const [localUri, setLocalUri] = useState<string | null>(null);
  const [progress, setProgress] = useState(0);

  const mutation = useMutation({
    mutationFn: async ({ image, cropArea, controller: { signal } }: UploadAttempt) => {
      const jpegUri = await convertToJpeg(image, cropArea);
      if (signal.aborted) return null;
      setLocalUri(jpegUri);
      return uploadImage(jpegUri, { signal, onProgress: setProgress });
    },
    onSuccess: (uploadedImage, { controller }) => {
      if (uploadedImage && !controller.signal.aborted) onUploaded(uploadedImage);
    },
  });
  const status = UPLOAD_STATUSES[mutation.status];

  function cancelUpload(): void {
    mutation.variables?.controller.abort();
    mutation.reset();
    setLocalUri(null);
    setProgress(0);
  }

  function startUpload(image: LocalImage, cropArea?: CropArea): void {
    cancelUpload();
    setImageToCrop(null);
    mutation.mutate({ image, cropArea, controller: new AbortController() });
  }

  function retryUpload(): void {
    if (mutation.variables) startUpload(mutation.variables.image, mutation.variables.cropArea);
  }

  function handlePickedImage(image: LocalImage | null): void {
    if (aspectRatio) setImageToCrop(image);
    else if (image) startUpload(image);
  }

  function pickAndUpload(): void {
    if (!onlineManager.isOnline()) {
      showToast({ message: getErrorCodeMessage('network_error') });
      return;
    }
    pickImage()
      .then(handlePickedImage)
      .catch((error: unknown) => showToast({ message: getErrorMessage(error) }));
  }

  function getCropperProps(): ImageCropperProps | null {
    if (!imageToCrop || !aspectRatio) return null;
    return {
      image: imageToCrop,
      aspectRatio,
      onConfirm: (cropArea) => startUpload(imageToCrop, cropArea),
      onClose: () => setImageToCrop(null),
    };
  }

  return {
    status,
    progress,
    error: mutation.error,
    /** The photo that is uploading or has failed to. */
    localUri: status === 'idle' ? null : localUri,
    cropperProps: getCropperProps(),
    pickAndUpload,
    retryUpload,
    cancelUpload,
  };
}

export type ImageUpload = ReturnType<typeof useImageUpload>;
