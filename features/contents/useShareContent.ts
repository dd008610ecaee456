import { useShareLink } from '@/components/useShareLink';

import { getContentPath, type StandaloneContentType } from './getContentPath';

/** Returns the function that opens the share sheet with `message` and the content's public link. */
export function useShareContent() {
  const shareLink = useShareLink();

  return (type: StandaloneContentType, contentId: string, message: string): void =>
    shareLink(getContentPath(type, contentId), message);
}
