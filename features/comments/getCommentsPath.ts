import { getContentPath, type StandaloneContentType } from '@/features/contents/getContentPath';

/** Reviews and posts show their comments on their own screen; other content opens a second one. */
export function getCommentsPath(type: StandaloneContentType, contentId: string) {
  return type === 'review' || type === 'post'
    ? getContentPath(type, contentId)
    : (`/comments/${contentId}` as const);
}
