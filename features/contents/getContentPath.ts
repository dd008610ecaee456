import type { Schemas } from '@/lib/api/types';

/** Content that has a screen of its own. */
export type StandaloneContentType = Exclude<Schemas['ContentType'], 'comment'>;

export function getContentPath(type: StandaloneContentType, contentId: string) {
  return `/${type}s/${contentId}` as const;
}
