import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldLabel } from '@/components/FieldLabel';
import { FilterChip } from '@/components/FilterChip';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { countBodyCharacters } from '@/features/articles/bodyText';
import { CoverField } from '@/features/images/CoverField';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { Draft } from '../draft';
import { DraftNotice } from '../DraftNotice';
import { PublishFormSkeleton } from '../DraftSkeletons';
import { DraftView } from '../DraftView';
import { getLengthProblem } from '../getLengthProblem';
import { getListStatus } from '../queries';
import { useEditedDraft } from '../useEditedDraft';
import { LanguageRow } from './LanguageRow';
import { LinkedTitlesField } from './LinkedTitlesField';
import { usePublishArticle } from './usePublishArticle';

const ARTICLE_TAGS = ['news', 'opinion'] as const;

function PublishForm({ storedDraft }: { storedDraft: Draft }) {
  const { t } = useTranslation();
  const { draft, changeDraft, saveAndLeave, autosave } = useEditedDraft(storedDraft);
  const publication = usePublishArticle(autosave.discardChanges);
  const [isUploadingCover, setIsUploadingCover] = useState(false);
  // Read once, so that the wording does not change as the screen closes after publishing.
  const [isUpdate] = useState(draft.status !== 'draft');
  const lengthProblem = getLengthProblem(t, draft.title, countBodyCharacters(draft.bodyHtml));

  const header = (
    <ScreenHeader
      title={t('articleEditor.publish.heading')}
      actions={
        <IconButton
          icon="eye-outline"
          label={t('articleEditor.publish.preview')}
          onPress={() => saveAndLeave(() => router.navigate(`/write/${draft.id}/preview`))}
        />
      }
    />
  );
  const footer = (
    <>
      <Button
        label={t(isUpdate ? 'articleEditor.publish.submitUpdate' : 'articleEditor.publish.submit')}
        isLoading={publication.isPending}
        disabled={lengthProblem !== undefined || isUploadingCover}
        onPress={() => publication.mutate(draft)}
      />
      <Button
        variant="ghost"
        label={t(isUpdate ? 'articleEditor.publish.saveUpdate' : 'articleEditor.publish.saveDraft')}
        disabled={publication.isPending || isUploadingCover}
        onPress={() =>
          saveAndLeave(() => router.dismissTo(`/my-articles?status=${getListStatus(draft)}`))
        }
      />
    </>
  );

  return (
    <ScreenLayout isScrollable header={header} footer={footer}>
      <View className="gap-4 pt-2">
        <DraftNotice draft={draft} />
        {lengthProblem && (
          <Notice
            tone={lengthProblem.isOverLimit ? 'danger' : 'accent'}
            message={lengthProblem.message}
            action={{ label: t('common.edit'), onPress: navigateBack }}
          />
        )}
        {isUpdate && draft.status === 'published' && (
          <Notice message={t('articleEditor.publish.updateNotice')} />
        )}
        <CoverField
          label={t('articleEditor.publish.cover')}
          image={draft.coverImage}
          fallbackUrl={draft.titles[0]?.backdropUrl}
          onChange={(coverImage) => changeDraft({ coverImage })}
          onUploadingChange={setIsUploadingCover}
        />
        <View className="gap-1">
          <FieldLabel>{t('articleEditor.publish.tag')}</FieldLabel>
          <View
            role="radiogroup"
            aria-label={t('articleEditor.publish.tag')}
            className="flex-row flex-wrap gap-x-2"
          >
            {ARTICLE_TAGS.map((tag) => (
              <FilterChip
                key={tag}
                role="radio"
                label={t(`articles.tags.${tag}`)}
                isSelected={tag === draft.tag}
                onPress={() => changeDraft({ tag })}
              />
            ))}
          </View>
        </View>
        <LinkedTitlesField titles={draft.titles} onChange={(titles) => changeDraft({ titles })} />
        <LanguageRow language={draft.language} onChange={(language) => changeDraft({ language })} />
      </View>
    </ScreenLayout>
  );
}

export function PublishScreen({ articleId }: { articleId: string }) {
  const { t } = useTranslation();

  return (
    <DraftView
      articleId={articleId}
      fallbackHeader={<ScreenHeader title={t('articleEditor.publish.heading')} />}
      skeleton={<PublishFormSkeleton />}
    >
      {(draft) => <PublishForm storedDraft={draft} />}
    </DraftView>
  );
}
