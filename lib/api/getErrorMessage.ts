import { translate, translateErrorCode } from '@/lib/i18n/translate';

import { ApiError } from './ApiError';

export function getErrorCodeMessage(code: string): string {
  return translateErrorCode(code) ?? translate('sync.errors.unknown_error');
}

/** Returns the translated text that tells the user why `error` happened. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(error instanceof ApiError ? error.code : 'unknown_error');
}
