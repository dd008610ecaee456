import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FormField } from '@/components/FormField';
import { FormLayout } from '@/components/FormLayout';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';
import { RequestErrorNotice } from '@/components/RequestErrorNotice';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TitleRow } from '@/components/TitleRow';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { TitlePicker } from '@/features/titles/TitlePicker';
import { LIMITS } from '@/lib/api/generated/limits';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { countCharacters } from '@/lib/text/countCharacters';

import { savePost } from './actions';
import type { Post } from './queries';

const { minLength, maxLength } = LIMITS.postBody;
const BODY_STYLE = { minHeight: 168 };

type LinkedTitleFieldProps = { title: Post['title']; onChange: (title: Post['title']) => void };

function LinkedTitleField({ title, onChange }: LinkedTitleFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      {title ? (
        <View className="rounded-panel bg-surface px-2.5 py-0.5">
          <TitleRow
            title={title}
            onPress={openPicker}
            trailing={
              <IconButton
                icon="close"
                label={t('posts.composer.unlinkTitle', { name: title.name })}
                onPress={() => onChange(null)}
              />
            }
          />
        </View>
      ) : (
        <Button
          label={t('posts.composer.linkTitle')}
          icon="film-outline"
          variant="outline"
          onPress={openPicker}
        />
      )}
      {isPickerOpen && (
        <TitlePicker
          heading={t('posts.composer.linkTitle')}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

type PostComposerProps = Pick<Post, 'community'> & {
  /** Shown above the fields. */
  notice: ReactNode;
};

export function PostComposer({ community, notice }: PostComposerProps) {
  const { t } = useTranslation();
  // Every attempt sends this id, so a retry after a lost response cannot create a second post.
  const [postId] = useState(() => randomUUID());
  const [body, setBody] = useState('');
  const [title, setTitle] = useState<Post['title']>(null);
  const { mutate, error, isPending, isSuccess } = useOnlineMutation({
    mutationFn: () => savePost(postId, { communityId: community.id, body, titleId: title?.id }),
    onSuccess: playSuccessHaptic,
    // Replaces the toast, and makes room for the error above the button.
    onError: () => Keyboard.dismiss(),
  });
  const characterCount = countCharacters(body);
  const isTooLong = characterCount > maxLength;

  // Runs after the render that disables the guard, which would otherwise prevent this navigation.
  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  return (
    <FormLayout
      header={<ScreenHeader title={community.name} backIcon="close" />}
      footer={
        <>
          <RequestErrorNotice error={error} onRetry={() => mutate()} />
          <Button
            label={t('posts.composer.submit')}
            isLoading={isPending}
            disabled={characterCount < minLength || isTooLong}
            onPress={() => mutate()}
          />
        </>
      }
    >
      {notice}
      <FormField
        label={t('posts.composer.label')}
        placeholder={t('posts.composer.placeholder')}
        error={isTooLong ? t('posts.composer.tooLong') : null}
        maxCharacterCount={maxLength}
        value={body}
        onChangeText={setBody}
        readOnly={isPending}
        autoFocus
        multiline
        style={BODY_STYLE}
      />
      <LinkedTitleField title={title} onChange={setTitle} />
      <DiscardChangesGuard hasChanges={characterCount > 0 && !isSuccess} />
    </FormLayout>
  );
}
