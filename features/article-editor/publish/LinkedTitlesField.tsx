import { useState } from 'react';
import { View } from 'react-native';

import { FieldLabel } from '@/components/FieldLabel';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import { Touchable } from '@/components/Touchable';
import { TitlePicker } from '@/features/titles/TitlePicker';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

type TitleSummary = Schemas['TitleSummary'];

interface LinkedTitlesFieldProps {
  titles: TitleSummary[];
  onChange: (titles: TitleSummary[]) => void;
}

export function LinkedTitlesField({ titles, onChange }: LinkedTitlesFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function removeTitle(title: TitleSummary) {
    onChange(titles.filter(({ id }) => id !== title.id));
  }

  return (
    <View>
      <FieldLabel>{t('articleEditor.publish.linkedTitles')}</FieldLabel>
      {titles.map((title) => (
        <TitleRow
          key={title.id}
          title={title}
          trailing={
            <IconButton
              variant="plain"
              icon="close-circle"
              color="foreground-subtle"
              label={t('articleEditor.publish.removeTitle', { name: title.name })}
              className="-mr-2.5"
              onPress={() => removeTitle(title)}
            />
          }
        />
      ))}
      <Touchable
        className="min-h-touch flex-row items-center gap-2"
        onPress={() => setIsPickerOpen(true)}
      >
        <Icon name="add-circle-outline" size={24} color="accent" />
        <Text variant="label" color="accent" className="shrink">
          {t('articleEditor.addTitle')}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <TitlePicker
          heading={t('articleEditor.publish.linkedTitles')}
          selection={{
            titleIds: titles.map(({ id }) => id),
            maxCount: LIMITS.linkedTitles.maxCount,
            onDeselect: removeTitle,
          }}
          onSelect={(title) => onChange([...titles, title])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
