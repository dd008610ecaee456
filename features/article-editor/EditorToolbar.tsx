import { memo, useRef, useState } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/lib/i18n/useTranslation';
import { SPACING } from '@/lib/theme/tokens';

import type { MarkName, TextBlockType } from './document/model';
import type { EditCommand, ToolbarState } from './protocol';
import { ToolbarButton } from './ToolbarButton';

const SCROLL_THROTTLE_MS = 32;

interface EditorToolbarProps {
  state: ToolbarState;
  onCommand: (command: EditCommand) => void;
  onPressLink: () => void;
  onPressImage: () => void;
  onPressTitleCard: () => void;
}

function Tools({
  state,
  onCommand,
  onPressLink,
  onPressImage,
  onPressTitleCard,
}: EditorToolbarProps) {
  const disabled = state.isInPlainTextField;

  function renderToggle(format: Exclude<MarkName | TextBlockType, 'p'>, command: EditCommand) {
    return (
      <ToolbarButton
        tool={format}
        isActive={!disabled && state.activeFormats.includes(format)}
        disabled={disabled}
        onPress={() => onCommand(command)}
      />
    );
  }

  const renderMark = (markName: MarkName) =>
    renderToggle(markName, { name: 'toggleMark', markName });
  const renderBlockType = (blockType: Exclude<TextBlockType, 'p'>) =>
    renderToggle(blockType, { name: 'toggleBlockType', blockType });

  return (
    <>
      {renderMark('bold')}
      {renderMark('italic')}
      {renderBlockType('h2')}
      {renderBlockType('blockquote')}
      {renderBlockType('ul')}
      <ToolbarButton
        tool="link"
        isActive={!disabled && state.linkHref !== null}
        disabled={disabled}
        onPress={onPressLink}
      />
      <ToolbarButton tool="image" disabled={disabled} onPress={onPressImage} />
      <ToolbarButton tool="titleCard" disabled={disabled} onPress={onPressTitleCard} />
      <ToolbarButton
        tool="undo"
        disabled={!state.canUndo}
        onPress={() => onCommand({ name: 'undo' })}
      />
      <ToolbarButton
        tool="redo"
        disabled={!state.canRedo}
        onPress={() => onCommand({ name: 'redo' })}
      />
      {renderMark('spoiler')}
      {renderMark('underline')}
      {renderMark('strikethrough')}
      {renderBlockType('h3')}
      {renderBlockType('ol')}
      <ToolbarButton
        tool="divider"
        disabled={disabled}
        onPress={() => onCommand({ name: 'insertEmbed', block: { type: 'divider' } })}
      />
    </>
  );
}

/** The tools scroll sideways. A pinned arrow pages through them and shows that there are more. */
function Toolbar(toolsProps: EditorToolbarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [pageWidth, setPageWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);

  function handleScroll({ contentOffset, contentSize }: NativeScrollEvent) {
    scrollOffsetRef.current = contentOffset.x;
    setIsAtEnd(contentSize.width - pageWidth - contentOffset.x < SPACING.gutter);
  }

  function scrollPage() {
    const stepWidth = Math.round(pageWidth / SPACING.touch) * SPACING.touch;
    scrollViewRef.current?.scrollTo({ x: isAtEnd ? 0 : scrollOffsetRef.current + stepWidth });
  }

  return (
    <View
      role="toolbar"
      aria-label={t('articleEditor.toolbarLabel')}
      className="-mx-gutter flex-row items-center border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        // Lets a hardware keyboard scroll while every tool is disabled.
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        contentContainerClassName="py-1 pl-1"
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      >
        <Tools {...toolsProps} />
      </ScrollView>
      <ToolbarButton tool={isAtEnd ? 'previous' : 'more'} onPress={scrollPage} />
    </View>
  );
}

/** Memoized because the editor screen renders several times a second during typing. */
export const EditorToolbar = memo(Toolbar);
