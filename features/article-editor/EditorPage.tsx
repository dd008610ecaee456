import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { AppState, PixelRatio } from 'react-native';
import type { RichEditor } from 'react-native-pell-rich-editor';

import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { MESSAGES } from '@/lib/i18n/messages';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { createPageStyle } from './createPageStyle';
import pageScript from './generated/pageScript.json';
import { usePageFonts } from './usePageFonts';
import {
  BRIDGE_MESSAGE_TYPE,
  type EditorContent,
  type EmbedSources,
  type PageCommand,
  type PageEvent,
  type ToolbarState,
} from './protocol';

/** A killed WebView never answers `flushContent`. */
const FLUSH_TIMEOUT_MS = 2_000;

export interface EditorPageHandle {
  sendCommand: (command: PageCommand) => void;
  showKeyboard: () => void;
  /** Resolves once `onChange` has received everything typed so far. */
  flushContent: () => Promise<void>;
}

interface EditorPageProps {
  ref: Ref<EditorPageHandle>;
  /** After the first edit, the page owns the content and reads this only when it restarts. */
  content: EditorContent;
  embedSources: EmbedSources;
  onChange: (changes: Partial<EditorContent>) => void;
  onToolbarChange: (state: ToolbarState) => void;
}

/** Pell's WebView, running the script in `page/`. It holds both the title and the body. */
export function EditorPage({
  ref,
  content,
  embedSources,
  onChange,
  onToolbarChange,
}: EditorPageProps) {
  const { t, locale } = useTranslation();
  const { editorHost } = useDeviceAdapters();
  const fonts = usePageFonts();
  const [editorStyle] = useState(() => createPageStyle(PixelRatio.getFontScale()));
  const [loadCount, setLoadCount] = useState(0);
  const [restartCount, setRestartCount] = useState(0);
  const editorRef = useRef<RichEditor>(null);
  const hasEditsRef = useRef(false);
  const onFlushedRef = useRef<() => void>(undefined);
  const isReady = loadCount > 0 && fonts !== undefined;

  function sendCommand(command: PageCommand): void {
    editorRef.current?.sendAction(BRIDGE_MESSAGE_TYPE, command.name, command);
  }

  function flushContent(): Promise<void> {
    if (!isReady) return Promise.resolve();
    return new Promise((resolve) => {
      onFlushedRef.current = resolve;
      setTimeout(resolve, FLUSH_TIMEOUT_MS);
      sendCommand({ name: 'flushContent' });
    });
  }

  function handleMessage({ data: event }: { data?: PageEvent }): void {
    if (event?.name === 'contentChanged') {
      hasEditsRef.current = true;
      onChange(event.changes);
    } else if (event?.name === 'toolbarChanged') {
      onToolbarChange(event.state);
    } else if (event?.name === 'contentFlushed') {
      onFlushedRef.current?.();
    }
  }

  function restartPage(): void {
    setRestartCount((count) => count + 1);
  }

  const initializePage = useEffectEvent(() => {
    editorRef.current?.commandDOM(pageScript.source);
    const labels = MESSAGES[locale].articleEditor.page;
    sendCommand({ name: 'configure', labels, fonts: fonts ?? [], language: locale });
    sendCommand({ name: 'setEmbedSources', sources: embedSources });
    sendCommand({ name: 'setContent', content });
  });

  // The cached draft shows first, and a refetch may then bring another device's newer text.
  const { title, bodyHtml } = content;
  useEffect(() => {
    if (!hasEditsRef.current) sendCommand({ name: 'setContent', content: { title, bodyHtml } });
  }, [title, bodyHtml]);

  useEffect(() => sendCommand({ name: 'setEmbedSources', sources: embedSources }), [embedSources]);

  useEffect(() => {
    if (isReady) initializePage();
  }, [isReady, loadCount]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      sendCommand({ name: 'flushContent' }),
    );
    return () => subscription.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    sendCommand,
    flushContent,
    showKeyboard: () => editorRef.current?.focusContentEditor(),
  }));

  return (
    <editorHost.RichEditor
      key={restartCount}
      ref={editorRef}
      testID="article-editor"
      accessibilityLabel={t('articleEditor.editorLabel')}
      editorStyle={editorStyle}
      // The page scrolls by itself, which lets it keep the caret in view.
      useContainer={false}
      defaultParagraphSeparator="p"
      firstFocusEnd={false}
      autoCapitalize="sentences"
      autoCorrect
      // `editorStyle` has already applied the system text size.
      textZoom={100}
      editorInitializedCallback={() => setLoadCount((count) => count + 1)}
      onMessage={handleMessage}
      onContentProcessDidTerminate={restartPage}
      onRenderProcessGone={restartPage}
    />
  );
}
