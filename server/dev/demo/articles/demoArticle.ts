import type { Artwork } from '../../../src/features/artwork/schemas.ts';

export interface DemoArticle {
  title: string;
  tag: 'news' | 'opinion';
  /** Omitted on a draft. */
  publishedHoursAgo?: number;
  isByTestMember?: boolean;
  titleSlugs: string[];
  cover?: keyof typeof ILLUSTRATIONS;
  /** Stored markup, with a key of `ILLUSTRATIONS` for each image id and a slug for each title id. */
  bodyHtml: string;
}

export const ILLUSTRATIONS = {
  rain: { glyph: 'heavy-rain', layout: 'rings', colors: ['#141D2B', '#2F4A6B', '#C9DCF2'] },
  barrel: { glyph: 'barrel', layout: 'horizon', colors: ['#0F3A57', '#1D6C94', '#F6C945'] },
  sound: { glyph: 'sound-waves', layout: 'rings', colors: ['#1B1B1E', '#55565C', '#ECEAE4'] },
  cards: { glyph: 'poker-hand', layout: 'rays', colors: ['#5A1620', '#8C2733', '#F3DFB8'] },
  letter: { glyph: 'quill-ink', layout: 'horizon', colors: ['#E3B778', '#B9642F', '#2B170C'] },
} satisfies Record<string, Omit<Artwork, 'font'>>;
