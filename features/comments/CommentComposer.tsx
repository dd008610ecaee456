import { useState, type Ref } from 'react';
import { ActivityIndicator, useWindowDimensions, View, type TextInput } from 'react-native';

import { CharacterCounter } from '@/components/CharacterCounter';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { LIMITS } from '@/lib/api/generated/limits';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { countCharacters } from '@/lib/text/countCharacters';
import { COLORS, SPACING, TYPE_SCALE } from '@/lib/theme/tokens';

import { sendComment } from './actions';
import { addCachedComment } from './threadCache';
import type { Comment } from './threads';
import { clearSentDraft, updateDraft, useCommentDraft, type CommentDraft } from './commentDrafts';

const { minLength, maxLength } = LIMITS.commentBody;
const COUNTER_THRESHOLD = maxLength * 0.8;
const INPUT_STYLE = { maxHeight: 132 };

type CommentComposerProps = {
  contentId: string;
  inputRef: Ref<TextInput>;
  onSent: (comment: Comment) => void;
};

function ReplyTargetBar({ target, onCancel }: { target: Comment; onCancel: () => void }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2 pb-1">
      <View className="flex-1 border-l-2 border-accent pl-2.5">
        <Text variant="label" numberOfLines={1}>
          {t('comments.replyingTo', {
            name: target.author?.displayName ?? t('contents.deletedUser'),
          })}
        </Text>
        <Text variant="metadata" numberOfLines={1}>
          {target.body}
        </Text>
      </View>
      <IconButton
        icon="close"
        label={t('comments.cancelReply')}
        variant="plain"
        onPress={onCancel}
      />
    </View>
  );
}

export function CommentComposer({ contentId, inputRef, onSent }: CommentComposerProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const draft = useCommentDraft(contentId);
  const [failure, setFailure] = useState<{ draftId: string; error: Error } | null>(null);
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: (sentDraft: CommentDraft) => sendComment(contentId, sentDraft),
    onMutate: () => setFailure(null),
    onError: (error, sentDraft) => setFailure({ draftId: sentDraft.id, error }),
    onSuccess: async (comment) => {
      await addCachedComment(comment);
      clearSentDraft(contentId, comment.id);
      playSuccessHaptic();
      onSent(comment);
    },
  });
  const characterCount = countCharacters(draft.body);
  // A multiline input may keep its height when its text is cleared from code.
  const emptyInputStyle = {
    height: SPACING.touch + TYPE_SCALE.rowTitle.lineHeight * (fontScale - 1),
  };
  const inputLabel = t(draft.replyTarget ? 'comments.replyPlaceholder' : 'comments.placeholder');

  return (
    <>
      {failure?.draftId === draft.id && (
        <Notice tone="danger" message={getErrorMessage(failure.error)} className="mb-1.5" />
      )}
      {draft.replyTarget && (
        <ReplyTargetBar
          target={draft.replyTarget}
          onCancel={() => updateDraft(contentId, { replyTarget: null })}
        />
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 flex-row rounded-card bg-surface-raised px-4">
          <TextField
            ref={inputRef}
            multiline
            aria-label={inputLabel}
            placeholder={inputLabel}
            value={draft.body}
            onChangeText={(body) => updateDraft(contentId, { body })}
            style={draft.body ? INPUT_STYLE : emptyInputStyle}
          />
        </View>
        {isPending ? (
          <ActivityIndicator
            aria-label={t('comments.sending')}
            color={COLORS.accent}
            className="h-touch w-touch"
          />
        ) : (
          <IconButton
            icon="arrow-up"
            label={t('comments.send')}
            variant="accent"
            disabled={characterCount < minLength || characterCount > maxLength}
            onPress={() => mutate(draft)}
          />
        )}
      </View>
      {characterCount >= COUNTER_THRESHOLD && (
        <View className="items-end">
          <CharacterCounter count={characterCount} maxCount={maxLength} />
        </View>
      )}
    </>
  );
}
