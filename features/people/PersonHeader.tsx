import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { ProgressBar } from '@/components/ProgressBar';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useOwnListItems } from '@/features/lists/useOwnLists';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

const AVATAR_SIZE = 84;
const AVATAR_STYLE = { width: AVATAR_SIZE, height: AVATAR_SIZE };
const MAX_ROLE_COUNT = 3;

/** Renders nothing for a visitor. */
function WatchedProgress({ filmography }: Pick<Schemas['Person'], 'filmography'>) {
  const { t } = useTranslation();
  const { data: watchedItems } = useOwnListItems(useCurrentUser()?.watchedListId);

  if (!watchedItems) {
    return null;
  }
  const titleIds = new Set(filmography.map((entry) => entry.title.id));
  const watchedCount = watchedItems.filter((item) => titleIds.has(item.titleId)).length;
  const label = t('people.watchedProgress', { watchedCount, titleCount: titleIds.size });
  return (
    <View className="gap-2">
      <Text variant="label" color="foreground-muted" hasTabularDigits>
        {label}
      </Text>
      <ProgressBar progress={watchedCount / titleIds.size} label={label} color="success" />
    </View>
  );
}

export function PersonHeader({ person }: { person: Schemas['Person'] }) {
  const { getCrewRoleLabel } = useCatalogLabels();

  return (
    <View className="gap-4 py-gap">
      <View className="flex-row items-center gap-4">
        <UserAvatar user={{ displayName: person.name }} size={AVATAR_SIZE} />
        <View className="flex-1 gap-0.5">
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
