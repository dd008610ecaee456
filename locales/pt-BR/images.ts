import type { images as source } from '../en-US/images';
import type { Translation } from '../Translation';

export const images: Translation<typeof source> = {
  add: 'Adicionar foto',
  change: 'Trocar',
  remove: 'Remover foto',
  uploading: 'Enviando foto',
  cancelUpload: 'Cancelar o envio',
  cropHeading: 'Recortar foto',
  cropHint: 'Arraste para mover. Use dois dedos ou toque duas vezes para ampliar.',
  confirmCrop: 'Usar foto',
  viewer: 'Imagem em tela cheia',
  openFullScreen: 'Ver a imagem em tela cheia',
  errors: {
    image_unsupported: 'Não foi possível abrir esta imagem. Tente uma em JPEG, PNG ou WebP.',
    image_too_large: 'A imagem é grande demais. Tente uma menor.',
  },
};
