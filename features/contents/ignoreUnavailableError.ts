import { isUnavailableError } from '@/lib/api/ApiError';

/**
 * The `catch` handler of a DELETE request. An unavailable resource has already been deleted, by
 * another device or by an attempt whose response was lost.
 */
export function ignoreUnavailableError(error: unknown): void {
  if (!isUnavailableError(error)) throw error;
}
