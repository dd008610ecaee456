import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { CharacterCounter } from '@/components/CharacterCounter';
import { FormField } from '@/components/FormField';
import { FormLayout } from '@/components/FormLayout';
import { IconButton } from '@/components/IconButton';
import { joinMetadata } from '@/components/joinMetadata';
import { Notice } from '@/components/Notice';
import { PosterImage } from '@/components/PosterImage';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { SaveIndicator } from '@/features/drafts/SaveIndicator';
import { FailedEditsNotice } from '@/features/mutations/FailedEditsNotice';
import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { countCharacters } from '@/lib/text/countCharacters';

import { DiscardDraftButton } from './DiscardDraftButton';
import { isDraftSaveOfTitle } from './mutations';
import { PublishHint } from './PublishHint';
import { validateReview } from './reviewFields';
import { ReviewScoreField } from './ReviewScoreField';
import type { EditorSource } from './useEditorSource';
import { useReviewEditor } from './useReviewEditor';

const POSTER_WIDTH = 52;
const BODY_INPUT_STYLE = { minHeight: 200 };

interface EditorProps {
  editor: ReturnType<typeof useReviewEditor>;
}

function FormHeading({ source: { title, publishedReview } }: { source: EditorSource }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3.5">
      <PosterImage title={title} width={POSTER_WIDTH} />
      <View className="flex-1 gap-0.5">
        <Text variant="overline">{t(publishedReview ? 'reviews.edit' : 'reviews.write')}</Text>
        <Text role="heading" variant="section" numberOfLines={2}>
          {title.name}
        </Text>
        <Text variant="metadata">{joinMetadata([title.year, title.directorName])}</Text>
      </View>
    </View>
  );
}

function FormFooter({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { fields, hasDraft, publication, saveDraftAndClose } = editor;
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const validation = validateReview(fields);
  const counter = (
    <CharacterCounter count={countCharacters(fields.body)} maxCount={LIMITS.reviewBody.maxLength} />
  );

  function submitReview() {
    if (validation.status === 'ready') publication.mutate(validation.content);
  }

  // At large text sizes, the hint and the stacked buttons would fill the space above the keyboard.
  if (isLargeText && isKeyboardVisible) {
    return (
      <View className="flex-row items-center justify-between">
        {counter}
        <IconButton icon="checkmark" label={t('common.done')} onPress={() => Keyboard.dismiss()} />
      </View>
    );
  }

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-gap">
        <PublishHint validation={validation} />
        {counter}
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label={t('reviews.editor.saveDraft')}
          variant="secondary"
          className="grow"
          disabled={!hasDraft || publication.isPending}
          onPress={saveDraftAndClose}
        />
        <Button
          label={t('reviews.editor.publish')}
          className="grow-[2]"
          disabled={validation.status !== 'ready'}
          isLoading={publication.isPending}
          onPress={submitReview}
        />
      </View>
    </View>
  );
}

export function ReviewForm({ source }: { source: EditorSource }) {
  const { t } = useTranslation();
  const editor = useReviewEditor(source);
  const { fields, changeFields, hasDraft } = editor;
  const { title, publishedReview } = source;

  const header = (
    <ScreenHeader
      backIcon="close"
      center={
        hasDraft && (
          <SaveIndicator
            autosaveStatus={editor.autosaveStatus}
            isDraftMutation={(mutation) => isDraftSaveOfTitle(mutation, title.id)}
          />
        )
      }
      actions={
        hasDraft && <DiscardDraftButton title={title} onDiscard={editor.closeWithoutSaving} />
      }
    />
  );

  return (
    <FormLayout header={header} footer={<FormFooter editor={editor} />}>
      <FailedEditsNotice />
      <FormHeading source={source} />
      <ReviewScoreField
        score={fields.ratingScore}
        currentScore={editor.currentScore}
        onChange={(ratingScore) => changeFields({ ratingScore })}
      />
      <FormField
        multiline
        scrollEnabled={false}
        label={t('reviews.yourReview')}
        placeholder={t('reviews.editor.placeholder')}
        value={fields.body}
        onChangeText={(body) => changeFields({ body })}
        readOnly={editor.publication.isPending}
        style={BODY_INPUT_STYLE}
      />
      <SwitchRow
        icon="eye-off-outline"
        label={t('reviews.editor.spoiler')}
        description={t('reviews.editor.spoilerHint')}
        value={fields.spoiler}
        onChange={(spoiler) => changeFields({ spoiler })}
      />
      {publishedReview && hasDraft && <Notice message={t('reviews.editor.unpublishedChanges')} />}
    </FormLayout>
  );
}
