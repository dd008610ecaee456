import type { search as source } from '../en-US/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof source> = {};
