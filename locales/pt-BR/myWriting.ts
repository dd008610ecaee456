import type { myWriting as source } from '../en-US/myWriting';
import type { Translation } from '../Translation';

export const myWriting: Translation<typeof source> = {
  heading: 'Meus artigos',
  tabs: {
    draft: 'Rascunhos',
    published: 'Publicados',
  },
  emptyTitles: {
    draft: 'Nenhum rascunho',
    published: 'Nada publicado ainda',
  },
  emptyMessages: {
    draft: 'Tudo o que você começar a escrever fica salvo aqui, mesmo sem internet.',
    published: 'Compartilhe uma notícia ou sua opinião sobre um filme ou série.',
  },
  unpublishedChanges: 'Alterações não publicadas',
  hidden: 'Oculto pela moderação',
  options: 'Opções de %{title}',
  continueWriting: 'Continuar escrevendo',
  unpublish: 'Despublicar',
  unpublishTitle: 'Despublicar este artigo?',
  unpublishMessage:
    'Ele volta para os seus rascunhos. As curtidas e os comentários voltam se você publicar de novo.',
  unpublished: 'Movido para os seus rascunhos',
  deleteTitles: {
    draft: 'Excluir este rascunho?',
    published: 'Excluir este artigo?',
  },
  deleteMessage: '“%{title}” será excluído para sempre. Não dá para desfazer.',
};
