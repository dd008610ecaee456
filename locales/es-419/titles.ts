import type { titles as source } from '../en-US/titles';
import type { Translation } from '../Translation';

export const titles: Translation<typeof source> = {};
