import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigateBack';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SaveIndicator } from '@/features/drafts/SaveIndicator';
import { useStableCallback } from '@/features/drafts/useStableCallback';
import { UploadStatus } from '@/features/images/UploadStatus';
import { useImageUpload } from '@/features/images/useImageUpload';
import { TitlePicker } from '@/features/titles/TitlePicker';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { Draft } from './draft';
import { DraftNotice } from './DraftNotice';
import { EditorSkeleton } from './DraftSkeletons';
import { DraftView } from './DraftView';
import { EditorPage, type EditorPageHandle } from './EditorPage';
import { EditorToolbar } from './EditorToolbar';
import { LengthStatus } from './LengthStatus';
import { LinkSheet, type LinkDraft } from './LinkSheet';
import { isDraftSave } from './mutations';
import type { EditCommand, ToolbarState } from './protocol';
import { useEditedDraft } from './useEditedDraft';
import { useEmbedSources } from './useEmbedSources';

const FILL_STYLE = { flex: 1 };
const INITIAL_TOOLBAR_STATE: ToolbarState = {
  isInPlainTextField: false,
  activeFormats: [],
  linkHref: null,
  hasSelectedText: false,
  canUndo: false,
  canRedo: false,
};

function Editor({ storedDraft }: { storedDraft: Draft }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pageRef = useRef<EditorPageHandle>(null);
  const [toolbarState, setToolbarState] = useState(INITIAL_TOOLBAR_STATE);
  const [sheetName, setSheetName] = useState<'link' | 'titleCard'>();
  const [linkDraft, setLinkDraft] = useState<LinkDraft>();
  const { draft, changeDraft, saveAndLeave, autosave } = useEditedDraft(storedDraft);
  const embedSources = useEmbedSources(draft);

  function resumeEditing(command: EditCommand) {
    pageRef.current?.sendCommand(command);
    pageRef.current?.showKeyboard();
  }

  /** Collects the last keystrokes and the current selection, and closes the keyboard. */
  async function pauseEditing() {
    pageRef.current?.sendCommand({ name: 'blur' });
    await pageRef.current?.flushContent();
  }

  async function openSheet(name: typeof sheetName) {
    await pauseEditing();
    setSheetName(name);
  }

  async function leaveEditor(navigate: () => void) {
    await pauseEditing();
    await saveAndLeave(navigate);
  }

  function submitLink(command: EditCommand) {
    setLinkDraft(undefined);
    resumeEditing(command);
  }

  function insertTitleCard(title: Schemas['TitleSummary']) {
    const canLink =
      draft.titles.length < LIMITS.linkedTitles.maxCount &&
      !draft.titles.some(({ id }) => id === title.id);
    if (canLink) changeDraft({ titles: [...draft.titles, title] });
    changeDraft({ bodyTitles: [...draft.bodyTitles, title] });
    resumeEditing({ name: 'insertEmbed', block: { type: 'titleCard', titleId: title.id } });
  }

  function insertImage(image: Schemas['UploadedImage']) {
    changeDraft({ bodyImages: [...draft.bodyImages, image] });
    resumeEditing({
      name: 'insertEmbed',
      block: { type: 'image', imageId: image.id, caption: '' },
    });
  }

  const imageUpload = useImageUpload({ onUploaded: insertImage });
  const toolbarHandlers = {
    onCommand: useStableCallback((command: EditCommand) => pageRef.current?.sendCommand(command)),
    onPressLink: useStableCallback(() => openSheet('link')),
    onPressImage: useStableCallback(imageUpload.pickAndUpload),
    onPressTitleCard: useStableCallback(() => openSheet('titleCard')),
  };

  const header = (
    <ScreenHeader
      backIcon="close"
      onBack={() => leaveEditor(navigateBack)}
      center={
        (draft.updatedAt !== null || autosave.status !== 'stored') && (
          <SaveIndicator
            autosaveStatus={autosave.status}
            isDraftMutation={(mutation) => isDraftSave(mutation, draft.id)}
          />
        )
      }
      actions={
        <Button
          size="small"
          label={t('articleEditor.continue')}
          disabled={imageUpload.status === 'uploading'}
          onPress={() => leaveEditor(() => router.navigate(`/write/${draft.id}/publish`))}
        />
      }
    />
  );

  return (
    // The offset lets the keyboard cover the toolbar's bottom safe area.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={FILL_STYLE}
    >
      <ScreenLayout header={header}>
        <DraftNotice draft={draft} />
        <View className="-mx-gutter flex-1">
          <EditorPage
            ref={pageRef}
            content={{ title: draft.title, bodyHtml: draft.bodyHtml }}
            embedSources={embedSources}
            onChange={changeDraft}
            onToolbarChange={setToolbarState}
          />
        </View>
        <UploadStatus upload={imageUpload} />
        <LengthStatus title={draft.title} bodyHtml={draft.bodyHtml} />
        <EditorToolbar state={toolbarState} {...toolbarHandlers} />
      </ScreenLayout>
      {sheetName === 'link' && (
        <LinkSheet
          linkHref={toolbarState.linkHref}
          hasSelectedText={toolbarState.hasSelectedText}
          draft={linkDraft}
          onChangeDraft={setLinkDraft}
          onSubmit={submitLink}
          onClose={() => setSheetName(undefined)}
        />
      )}
      {sheetName === 'titleCard' && (
        <TitlePicker
          heading={t('articleEditor.addTitle')}
          onSelect={insertTitleCard}
          onClose={() => setSheetName(undefined)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

export function EditorScreen({ articleId }: { articleId: string }) {
  return (
    <DraftView
      articleId={articleId}
      fallbackHeader={<ScreenHeader backIcon="close" />}
      skeleton={<EditorSkeleton />}
    >
      {(draft) => <Editor storedDraft={draft} />}
    </DraftView>
  );
}
