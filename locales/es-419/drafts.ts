import type { drafts as source } from '../en-US/drafts';
import type { Translation } from '../Translation';

export const drafts: Translation<typeof source> = {
  saved: 'Guardado',
  saving: 'Guardando',
  savedOnDevice: 'Guardado en este teléfono',
  failed: 'Sin guardar',
};
