import type { Locale } from '../../../src/locales.ts';

export interface DemoVideo {
  /** Names a WebP file in this directory: a frame of Big Buck Bunny (Blender Foundation, CC BY 3.0). */
  frameName: string;
  dominantColor: string;
  locale: Locale;
  caption: string;
  titleSlugs: string[];
  publishedHoursAgo: number;
  isByTestMember?: boolean;
}

export const DEMO_VIDEOS: DemoVideo[] = [
  {
    frameName: 'bird',
    dominantColor: '#9A99A9',
    locale: 'en-US',
    caption:
      'A peaceful fairy-tale morning exists only to be ruined. Shrek taught a whole generation of animators that joke.',
    titleSlugs: ['shrek-2001', 'shrek-2-2004'],
    publishedHoursAgo: 20,
    isByTestMember: true,
  },
  {
    frameName: 'burrow',
    dominantColor: '#616C37',
    locale: 'en-US',
    caption:
      'Show me a hole under a big tree and I will assume Totoro is asleep at the bottom of it.',
    titleSlugs: ['my-neighbor-totoro-1988', 'spirited-away-2001'],
    publishedHoursAgo: 5,
  },
  {
    frameName: 'stream',
    dominantColor: '#84814D',
    locale: 'es-419',
    caption:
      'Nada es más difícil de animar que el agua. Miren los reflejos y después vuelvan a ver la escena del tren de Chihiro.',
    titleSlugs: ['spirited-away-2001'],
    publishedHoursAgo: 8,
  },
  {
    frameName: 'title',
    dominantColor: '#6F7D4E',
    locale: 'es-419',
    caption:
      'Treinta segundos sin una sola palabra y ya sabes en qué mundo estás. Así se abre una película.',
    titleSlugs: ['walle-2008', 'up-2009'],
    publishedHoursAgo: 52,
  },
  {
    frameName: 'meadow',
    dominantColor: '#A9AF83',
    locale: 'pt-BR',
    caption:
      'Adoro quando a animação para tudo só para a gente olhar o vento na grama. Ninguém faz isso como o Miyazaki.',
    titleSlugs: ['my-neighbor-totoro-1988', 'spirited-away-2001'],
    publishedHoursAgo: 11,
  },
  {
    frameName: 'clouds',
    dominantColor: '#CDC4BC',
    locale: 'pt-BR',
    caption:
      'Céu não precisa ser azul. A cor conta a história antes de qualquer personagem aparecer.',
    titleSlugs: ['boy-and-the-world-2013', 'the-wild-robot-2024'],
    publishedHoursAgo: 75,
  },
];
