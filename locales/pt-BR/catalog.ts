import type { catalog as source } from '../en-US/catalog';
import type { Translation } from '../Translation';

export const catalog: Translation<typeof source> = {};
