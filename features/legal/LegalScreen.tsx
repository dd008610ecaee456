import { View } from 'react-native';

import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { MESSAGES } from '@/lib/i18n/messages';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ContactCard } from './ContactCard';
import type { LegalDocumentName } from './legalDocuments';

/** The date of the last change to the `legal` messages. */
const REVISION_DATE = '2027-01-08';

/** Each line of `body` is a paragraph. */
function LegalSection({ title, body }: { title: string; body: string }) {
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="articleTitle">
        {title}
      </Text>
      {body.split('\n').map((paragraph) => (
        <Text key={paragraph} selectable variant="articleBody" color="foreground-muted">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

export function LegalScreen({ documentName }: { documentName: LegalDocumentName }) {
  const { t, locale } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const { title, summary, sections } = MESSAGES[locale].legal[documentName];

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <View className="gap-section">
        <View className="gap-gap border-b border-divider pb-gutter pt-2">
          <Text variant="overline">
            {t('legal.revised', { date: formatCalendarDate(REVISION_DATE) })}
          </Text>
          <Text role="heading" variant="articleHeadline">
            {title}
          </Text>
          <Text variant="articleBody">{summary}</Text>
        </View>
        {Object.values(sections).map((section) => (
          <LegalSection key={section.title} {...section} />
        ))}
        <ContactCard />
      </View>
    </ScreenLayout>
  );
}
