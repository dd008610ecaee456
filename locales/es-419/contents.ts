import type { contents as source } from '../en-US/contents';
import type { Translation } from '../Translation';

export const contents: Translation<typeof source> = {
  deletedUser: 'usuario eliminado',
  hiddenNotice: 'Esto se ocultó tras ser reportado. Solo tú puedes verlo.',
  types: {
    review: 'Reseña',
    article: 'Artículo',
    video: 'Video',
    list: 'Lista',
    post: 'Publicación',
    comment: 'Comentario',
    profile: 'Perfil',
    community: 'Comunidad',
  },
};
