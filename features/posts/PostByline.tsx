import { joinMetadata } from '@/components/joinMetadata';
import { Touchable } from '@/components/Touchable';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { openProfile } from '@/features/profile/profileNavigation';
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

  return (
    <Touchable className="min-h-touch justify-center" onPress={() => openProfile(post.author)}>
      <AuthorByline author={post.author} subtitle={subtitle} />
    </Touchable>
  );
}
