import { LIMITS } from '@/lib/api/generated/limits';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

const HANDLE_PATTERN = new RegExp(LIMITS.handle.pattern);

export function isValidHandle(handle: string): boolean {
  const { minLength, maxLength } = LIMITS.handle;
  return handle.length >= minLength && handle.length <= maxLength && HANDLE_PATTERN.test(handle);
}

export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

/** Derives a handle from `displayName`: "João Silva" gives "joao_silva". It may be too short. */
export function suggestHandle(displayName: string): string {
  const words = normalizeSearchText(displayName).match(/[a-z0-9]+/g) ?? [];
  return words.join('_').slice(0, LIMITS.handle.maxLength);
}
