import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { ProgressRow } from '@/components/ProgressRow';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { UserAvatar } from '@/components/UserAvatar';
import { useWatchedCount } from '@/features/lists/useWatchedCount';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

const AVATAR_SIZE = 84;
const AVATAR_STYLE = { width: AVATAR_SIZE, height: AVATAR_SIZE };
const MAX_ROLE_COUNT = 3;

/** Renders nothing for a visitor. */
function WatchedProgress({ filmography }: Pick<Schemas['Person'], 'filmography'>) {
  const { t } = useTranslation();
  const watchedCount = useWatchedCount(filmography.map((entry) => entry.title.id));

  if (watchedCount === null) {
    return null;
  }
  return (
    <ProgressRow
      color="success"
      progress={watchedCount / filmography.length}
      label={t('customLists.watchedProgress', { value: watchedCount, total: filmography.length })}
    />
  );
}

export function PersonHeader({ person }: { person: Schemas['Person'] }) {
  const { getCrewRoleLabel } = useCatalogLabels();
  const isLargeText = useIsLargeText();

  return (
    <View className="gap-4 py-gap">
      <View className={`gap-4 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <UserAvatar user={{ displayName: person.name }} size={AVATAR_SIZE} />
        <View className="shrink gap-0.5">
          <Text role="heading" variant="heading">
            {person.name}
          </Text>
          <Text variant="metadata" color="foreground-muted">
            {joinMetadata(person.roles.slice(0, MAX_ROLE_COUNT).map(getCrewRoleLabel))}
          </Text>
        </View>
      </View>
      <WatchedProgress filmography={person.filmography} />
    </View>
  );
}

export function PersonHeaderSkeleton() {
  return (
    <View className="gap-6 py-gap">
      <View className="flex-row items-center gap-4">
        <Skeleton className="rounded-full" style={AVATAR_STYLE} />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-7 w-4/5 rounded-lg" />
          <Skeleton className="h-3 w-2/5 rounded-md" />
        </View>
      </View>
      <Skeleton className="mb-5 h-5 w-32 rounded-md" />
    </View>
  );
}
