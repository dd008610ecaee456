import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { LIMITS } from '@/lib/api/generated/limits';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import type { LocalFile } from '@/lib/api/uploadFile';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { uploadImportFile } from './actions';
import { MAX_FILE_MEGABYTES } from './fileLimits';

export function useImportUpload() {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortController = useRef<AbortController>(null);
  const upload = useOnlineMutation({
    mutationFn(file: LocalFile) {
      abortController.current = new AbortController();
      return uploadImportFile(file, {
        signal: abortController.current.signal,
        onProgress: setProgress,
      });
    },
    onSuccess: ({ id }) => router.push(`/import/${id}`),
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  useEffect(() => () => abortController.current?.abort(), []);

  async function pickAndUploadFile() {
    // No type filter: Android's file providers report a CSV under many different MIME types.
    const file = (await getDocumentAsync()).assets?.[0];
    if (!file) return;

    const isTooLarge = (file.size ?? 0) > LIMITS.importFile.maxBytes;
    setErrorMessage(
      isTooLarge ? t('imports.start.tooLarge', { megabytes: MAX_FILE_MEGABYTES }) : null,
    );
    setProgress(0);
    if (!isTooLarge) upload.mutate(file);
  }

  function chooseFile() {
    pickAndUploadFile().catch(() => setErrorMessage(t('imports.start.unreadable')));
  }

  return { chooseFile, isUploading: upload.isPending, progress, errorMessage };
}
