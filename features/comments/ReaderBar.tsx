import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import type { StandaloneContentType } from '@/features/contents/getContentPath';
import { useShareContent } from '@/features/contents/useShareContent';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ContentCounts, type CountedContent } from './ContentCounts';

type ReaderBarProps = {
  content: CountedContent & { isHidden: boolean };
  type: StandaloneContentType;
  /** The text that accompanies the shared link. */
  shareMessage: string;
};

/** The bar below a full-screen reader. It applies the bottom safe area itself. */
export function ReaderBar({ content, type, shareMessage }: ReaderBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const shareContent = useShareContent();

  return (
    <View
      className="border-t border-divider bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center justify-between py-1.5 pl-gutter pr-gap">
        <ContentCounts content={content} type={type} size="large" />
        <IconButton
          icon="share-outline"
          label={t('common.share')}
          variant="plain"
          disabled={content.isHidden}
          onPress={() => shareContent(type, content.id, shareMessage)}
        />
      </View>
    </View>
  );
}
