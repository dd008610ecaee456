import { useQuery } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { openExternalUrl } from '@/components/openExternalUrl';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { api, unwrapResponse } from '@/lib/api/client';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function ContactCard() {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['operator'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/operator', { signal })),
  });

  return (
    <Card className="gap-1">
      <Text role="heading" variant="rowTitle">
        {t('legal.contact.title')}
      </Text>
      <Text color="foreground-muted">{t('legal.contact.message')}</Text>
      <QueryView isInline query={query} skeleton={<Skeleton className="h-20 rounded-input" />}>
        {({ contactEmail }) => (
          <>
            <Text selectable weight="semibold" className="py-1">
              {contactEmail}
            </Text>
            <Button
              size="small"
              variant="secondary"
              icon="mail-outline"
              label={t('legal.contact.action')}
              className="self-start"
              onPress={() =>
                openExternalUrl(`mailto:${contactEmail}`, t('legal.contact.noMailApp'))
              }
            />
          </>
        )}
      </QueryView>
    </Card>
  );
}
