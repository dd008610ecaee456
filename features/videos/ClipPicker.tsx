import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { Clip } from './uploadVideo';
import { useClipPicker } from './useClipPicker';
import { formatLimits } from './videoLabels';

export function ClipPicker({ onPicked }: { onPicked: (clip: Clip) => void }) {
  const { t } = useTranslation();
  const picker = useClipPicker(onPicked);

  return (
    <Card tint="accent" className="gap-2.5">
      <View className="flex-row items-center gap-gap pb-1.5">
        <IconCircle icon="videocam" diameter={44} color="accent" />
        <View className="flex-1">
          <Text variant="section">{t('videos.clip.prompt')}</Text>
          <Text variant="metadata" color="foreground-muted">
            {formatLimits()}
          </Text>
        </View>
      </View>
      {picker.errorMessage && <Notice tone="danger" message={picker.errorMessage} />}
      {picker.isCameraDenied && (
        <Button
          label={t('videos.clip.openSettings')}
          variant="link"
          size="small"
          onPress={picker.openSettings}
        />
      )}
      <Button
        label={t('videos.clip.pick')}
        icon="images-outline"
        variant="secondary"
        isLoading={picker.isLoading}
        onPress={picker.pickClip}
      />
      <Button
        label={t('videos.clip.record')}
        icon="radio-button-on"
        variant="secondary"
        disabled={picker.isLoading}
        onPress={picker.recordClip}
      />
      <Text variant="metadata" className="text-center">
        {t('videos.clip.recordHint')}
      </Text>
    </Card>
  );
}
