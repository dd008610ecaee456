import type { contents as source } from '../en-US/contents';
import type { Translation } from '../Translation';

export const contents: Translation<typeof source> = {
  deletedUser: 'usuário excluído',
  hiddenNotice: 'Este conteúdo foi ocultado após ser denunciado. Só você pode vê-lo.',
  types: {
    review: 'Resenha',
    article: 'Artigo',
    video: 'Vídeo',
    list: 'Lista',
    post: 'Publicação',
    comment: 'Comentário',
    profile: 'Perfil',
    community: 'Comunidade',
  },
};
