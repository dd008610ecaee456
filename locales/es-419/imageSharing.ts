import type { imageSharing as source } from '../en-US/imageSharing';
import type { Translation } from '../Translation';

export const imageSharing: Translation<typeof source> = {
  heading: 'Compartir como imagen',
  share: 'Compartir imagen',
  failed: 'No se pudo compartir la imagen. Inténtalo de nuevo.',
};
