import type { Locale } from '../../locales.ts';
import type { TitleSummary } from '../titles/schemas.ts';

interface SharePageEntry {
  title: TitleSummary;
  /** The app's route for the entry, such as `/titles/<id>`. */
  appPath: string;
  note: string;
  rank?: number;
}

/** What templates/sharePage.ejs draws. It escapes every field except `sanitizedHtml`. */
export interface SharePage {
  overline?: string;
  heading: string;
  metadata: (string | number | null)[];
  /** The text of link previews, which must hold no spoiler. */
  description: string;
  /** The language of the member's text, if it may differ from the reader's. */
  language?: Locale;
  text?: string;
  spoilerText?: string;
  sanitizedHtml?: string;
  posterUrl?: string;
  avatarUrl?: string | null;
  coverUrl?: string | null;
  videoUrl?: string | null;
  entries?: SharePageEntry[];
  hasMoreEntries?: boolean;
}
