import type { home as source } from '../en-US/home';
import type { Translation } from '../Translation';

export const home: Translation<typeof source> = {
  tabs: {
    forYou: 'Para você',
    following: 'Seguindo',
    trends: 'Em alta',
  },
  featuredToday: 'Destaque de hoje',
  trending: 'Em alta na semana',
  following: {
    visitor: {
      title: 'Siga quem tem o seu gosto',
      message: 'Entre para ver as resenhas, os artigos, os vídeos e as listas dessas pessoas.',
      action: 'Entrar',
    },
    empty: {
      title: 'Nada por aqui ainda',
      message: 'Siga algumas pessoas para ver aqui o que elas publicam.',
      action: 'Encontrar amigos',
    },
    ready: {
      title: 'Seu feed está pronto',
      message: 'Siga mais pessoas ou veja o que elas já publicaram.',
      action: 'Ver meu feed',
    },
  },
  create: {
    heading: 'Criar',
    pickTitle: 'O que você viu?',
    review: {
      label: 'Resenha',
      description: 'Avalie um título e conte o porquê',
    },
    article: {
      label: 'Artigo',
      description: 'Compartilhe uma notícia ou sua opinião',
    },
    video: {
      label: 'Vídeo',
      description: 'Grave ou envie um vídeo curto',
    },
    list: {
      label: 'Lista',
      description: 'Ordene ou reúna seus favoritos',
    },
  },
};
