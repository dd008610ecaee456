import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { TemplatePreview } from './TemplatePreview';
import { CUSTOM_TEMPLATES, type CustomTemplate } from './templates';

const TINTS = {
  ranked: 'accent',
  themed: 'violet',
  year: 'info',
  blank: 'foreground-subtle',
} as const;

function TemplateCard({ template }: { template: CustomTemplate }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const name = t(`customLists.templates.${template}.name`);
  const summary = t(`customLists.templates.${template}.summary`);

  return (
    <Card
      tint={TINTS[template]}
      aria-label={`${name}, ${summary}`}
      className="grow"
      onPress={() => closeSheet(() => router.push(`/lists/new?template=${template}`))}
    >
      <TemplatePreview template={template} />
      <Text variant="rowTitle" className="pb-0.5">
        {name}
      </Text>
      <Text variant="metadata">{summary}</Text>
    </Card>
  );
}

export function TemplatePickerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Sheet title={t('customLists.chooseTemplate')} onClose={onClose}>
      <View className="-mx-1.5 flex-row flex-wrap">
        {CUSTOM_TEMPLATES.map((template) => (
          <View key={template} className={`p-1.5 ${isLargeText ? 'w-full' : 'w-1/2'}`}>
            <TemplateCard template={template} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
