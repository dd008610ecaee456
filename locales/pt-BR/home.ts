import type { home as source } from '../en-US/home';
import type { Translation } from '../Translation';

export const home: Translation<typeof source> = {
  featuredToday: 'Destaque de hoje',
};
