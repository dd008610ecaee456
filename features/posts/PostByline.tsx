import { joinMetadata } from '@/components/joinMetadata';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { Post } from './queries';

export function PostByline({ post }: { post: Post }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const subtitle = joinMetadata([
    post.userId === post.community.ownerId && t('communities.owner'),
    format.formatRelativeTime(post.publishedAt),
  ]);

  return <AuthorByline author={post.author} subtitle={subtitle} />;
}
