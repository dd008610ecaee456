import type { images as source } from '../en-US/images';
import type { Translation } from '../Translation';

export const images: Translation<typeof source> = {
  add: 'Agregar foto',
  change: 'Cambiar',
  remove: 'Quitar foto',
  uploading: 'Subiendo foto',
  cancelUpload: 'Cancelar la subida',
  cropHeading: 'Recortar foto',
  cropHint: 'Arrastra para mover. Pellizca o toca dos veces para acercar.',
  confirmCrop: 'Usar foto',
  viewer: 'Imagen en pantalla completa',
  openFullScreen: 'Ver la imagen en pantalla completa',
  errors: {
    image_unsupported: 'No se puede abrir esta imagen. Prueba con una JPEG, PNG o WebP.',
    image_too_large: 'La imagen es demasiado grande. Prueba con una más pequeña.',
  },
};
