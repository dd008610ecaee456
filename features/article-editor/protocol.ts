import type { EmbedBlock, MarkName, TextBlockType } from './document/model';

/** The `type` of this protocol's messages on Pell's bridge, which passes unknown types through. */
export const BRIDGE_MESSAGE_TYPE = 'articleEditor';

export interface EditorContent {
  title: string;
  bodyHtml: string;
}

export interface PageLabels {
  title: string;
  body: string;
  bodyPlaceholder: string;
  caption: string;
  removeImage: string;
  removeTitleCard: string;
  unknownTitle: string;
}

export interface PageFont {
  url: string;
  faces: { family: string; weight: string; style: string }[];
}

/** Display data for the ids in the markup. */
export interface EmbedSources {
  imageUrls: Record<string, string>;
  titleCards: Record<string, { name: string; metadata: string; posterUrl: string }>;
}

export interface ToolbarState {
  /** True in the title and in captions, which take no formatting. */
  isInPlainTextField: boolean;
  activeFormats: (MarkName | TextBlockType)[];
  linkHref: string | null;
  hasSelectedText: boolean;
  canUndo: boolean;
  canRedo: boolean;
}

export type EditCommand =
  | { name: 'toggleMark'; markName: MarkName }
  | { name: 'toggleBlockType'; blockType: TextBlockType }
  | { name: 'insertEmbed'; block: EmbedBlock }
  | { name: 'setLink'; href: string; text: string }
  | { name: 'removeLink' }
  | { name: 'undo' }
  | { name: 'redo' };

/** From the app to the page. */
export type PageCommand =
  | EditCommand
  | { name: 'configure'; labels: PageLabels; fonts: PageFont[]; language: string }
  | { name: 'setContent'; content: EditorContent }
  | { name: 'setEmbedSources'; sources: EmbedSources }
  | { name: 'flushContent' }
  | { name: 'blur' };

/** From the page to the app. */
export type PageEvent =
  | { name: 'contentChanged'; changes: Partial<EditorContent> }
  | { name: 'contentFlushed' }
  | { name: 'toolbarChanged'; state: ToolbarState };
