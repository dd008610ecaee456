import type { imageSharing as source } from '../en-US/imageSharing';
import type { Translation } from '../Translation';

export const imageSharing: Translation<typeof source> = {
  heading: 'Compartilhar como imagem',
  share: 'Compartilhar imagem',
  failed: 'Não foi possível compartilhar a imagem. Tente de novo.',
};
