import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import { useOwnListItem } from '@/features/lists/useOwnLists';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { RankNumber } from './RankNumber';

interface PublicItemRowProps {
  item: Schemas['ListItem'];
  isRanked: boolean;
}

export const PublicItemRow = memo(function PublicItemRow({ item, isRanked }: PublicItemRowProps) {
  const { t } = useTranslation();
  const { item: watchedItem } = useOwnListItem(useCurrentUser()?.watchedListId, item.titleId);
  const watchedMark = watchedItem && (
    <View accessible role="img" aria-label={t('lists.watched.name')}>
      <Icon name="checkmark-circle" size={20} color="success" />
    </View>
  );

  return (
    <TitleRow
      title={item.title}
      leading={isRanked && <RankNumber position={item.position} />}
      trailing={watchedMark}
    >
      {item.note !== '' && (
        <Text variant="label" weight="regular" color="foreground-muted">
          {item.note}
        </Text>
      )}
    </TitleRow>
  );
});
