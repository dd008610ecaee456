import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { Icon } from '@/components/Icon';
import { joinMetadata } from '@/components/joinMetadata';
import { PagedList } from '@/components/PagedList';
import { RemoteImage } from '@/components/RemoteImage';
import { Text } from '@/components/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CaseButtons } from './CaseButtons';
import { CaseQueueSkeleton } from './CaseSkeletons';
import { CaseStatus } from './CaseStatus';
import { casesQueryOptions, type CaseSummary } from './queries';
import { RowShiftGuard } from './RowShiftGuard';

const AVATAR_SIZE = 26;
const CHEVRON_SIZE = 16;
const THUMBNAIL_SIZE = { width: 52, height: 78 };

function TargetPreview({ moderationCase }: { moderationCase: CaseSummary }) {
  const { t } = useTranslation();
  const {
    id,
    author,
    heading,
    body,
    spoiler,
    imageUrl,
    titles: [title],
  } = moderationCase;
  const thumbnailPath = imageUrl ?? title?.posterUrl;

  return (
    <Card className="gap-2.5" onPress={() => router.push(`/moderation/${id}`)}>
      <View className="flex-row items-center gap-2">
        {author && <UserAvatar user={author} size={AVATAR_SIZE} />}
        <Text variant="label" numberOfLines={1} className="flex-1">
          {author?.displayName ?? t('contents.deletedUser')}
          {author && <Text variant="metadata">{`  @${author.handle}`}</Text>}
        </Text>
        <Icon name="chevron-forward" size={CHEVRON_SIZE} color="foreground-subtle" />
      </View>
      <View className="flex-row gap-gap">
        <View className="flex-1 gap-1">
          {heading !== null && <Text variant="rowTitle">{heading}</Text>}
          {body !== '' && (
            <Text color="foreground-muted" numberOfLines={5}>
              {body}
            </Text>
          )}
          {title && (
            <Text variant="metadata">
              {joinMetadata([title.name, spoiler && t('moderation.cases.markedSpoiler')])}
            </Text>
          )}
        </View>
        {thumbnailPath !== undefined && (
          <RemoteImage
            path={thumbnailPath}
            displayWidth={THUMBNAIL_SIZE.height}
            className="rounded-poster-small"
            style={THUMBNAIL_SIZE}
          />
        )}
      </View>
    </Card>
  );
}

export function CaseQueue() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(casesQueryOptions);

  return (
    <RowShiftGuard rows={query.data}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View testID="moderation-case" className="gap-2.5 pb-gap pt-4">
            <CaseStatus moderationCase={item} />
            <TargetPreview moderationCase={item} />
            {/* The key resets the pending state when the list recycles this row for another case. */}
            <CaseButtons key={item.id} moderationCase={item} size="small" />
          </View>
        )}
        ItemSeparatorComponent={Divider}
        skeleton={<CaseQueueSkeleton />}
        emptyView={
          <EmptyView
            icon="shield-checkmark-outline"
            title={t('moderation.cases.emptyTitle')}
            message={t('moderation.cases.emptyMessage')}
          />
        }
      />
    </RowShiftGuard>
  );
}
