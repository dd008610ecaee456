import type { drafts as source } from '../en-US/drafts';
import type { Translation } from '../Translation';

export const drafts: Translation<typeof source> = {
  saved: 'Salvo',
  saving: 'Salvando',
  savedOnDevice: 'Salvo neste celular',
  failed: 'Não salvo',
};
