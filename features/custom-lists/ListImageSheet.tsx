import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { PosterImage } from '@/components/PosterImage';
import { Text } from '@/components/Text';
import { ImageShareSheet } from '@/features/image-sharing/ImageShareSheet';
import { getListName } from '@/features/lists/systemLists';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useTemplateLabel } from './useTemplateLabel';

const MAX_POSTER_COUNT = 12;
const MAX_THREE_COLUMN_COUNT = 6;

interface ListImageSheetProps {
  list: Schemas['List'];
  /** May be only the first page. */
  items: Schemas['ListItem'][];
  onClose: () => void;
}

export function ListImageSheet({ list, items, onClose }: ListImageSheetProps) {
  const { t } = useTranslation();
  const subtitle = joinMetadata([
    useTemplateLabel(list),
    t('lists.titleCount', { count: list.itemCount }),
  ]);
  const visibleItems = items.slice(0, MAX_POSTER_COUNT);
  const hiddenCount = list.itemCount - visibleItems.length;
  const cellClassName = visibleItems.length > MAX_THREE_COLUMN_COUNT ? 'w-1/4' : 'w-1/3';

  return (
    <ImageShareSheet
      title={getListName(list, t)}
      subtitle={subtitle}
      author={list.author}
      onClose={onClose}
    >
      <View className="-m-1 flex-row flex-wrap">
        {visibleItems.map((item, index) => (
          <View key={item.titleId} className={`items-center gap-0.5 p-1 ${cellClassName}`}>
            <PosterImage title={item.title} />
            {list.template === 'ranked' && (
              <Text
                variant="label"
                weight="extrabold"
                color={index === 0 ? 'accent' : 'foreground-muted'}
              >
                {index + 1}
              </Text>
            )}
          </View>
        ))}
      </View>
      {hiddenCount > 0 && (
        <Text variant="metadata" className="pt-2">
          {t('customLists.moreTitleCount', { count: hiddenCount })}
        </Text>
      )}
    </ImageShareSheet>
  );
}
