import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PageHeading } from '@/components/PageHeading';
import { PosterStack } from '@/components/PosterStack';
import { ProgressRow } from '@/components/ProgressRow';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { starterTitlesQueryOptions } from '@/features/titles/queries';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { MAX_FILE_MEGABYTES } from './fileLimits';
import { RecentImports } from './RecentImports';
import { SourceInstructions } from './SourceInstructions';
import { useImportUpload } from './useImportUpload';

function UploadFooter() {
  const { t } = useTranslation();
  const { chooseFile, isUploading, progress, errorMessage } = useImportUpload();

  return (
    <View className="gap-2">
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {isUploading && <ProgressRow progress={progress} label={t('imports.start.uploading')} />}
      <Button
        icon="document-attach-outline"
        label={t('imports.start.chooseFile')}
        isLoading={isUploading}
        onPress={chooseFile}
      />
    </View>
  );
}

export function ImportStartScreen() {
  const { t } = useTranslation();
  const starterTitles = useQuery(starterTitlesQueryOptions).data ?? [];

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />} footer={<UploadFooter />}>
      <View className="gap-gap">
        <PageHeading title={t('imports.heading')} />
        <Card tint="accent" className="gap-1">
          <PosterStack titles={starterTitles} />
          <Text color="foreground-muted" className="text-center">
            {t('imports.start.introduction')}
          </Text>
        </Card>
        <SourceInstructions />
        <Text variant="metadata">
          {t('imports.start.fileHint', { megabytes: MAX_FILE_MEGABYTES })}
        </Text>
        <RecentImports />
      </View>
    </ScreenLayout>
  );
}
