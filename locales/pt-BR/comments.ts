import type { comments as source } from '../en-US/comments';
import type { Translation } from '../Translation';

export const comments: Translation<typeof source> = {
  like: { zero: 'Curtir', one: 'Curtir, 1 curtida', other: 'Curtir, %{count} curtidas' },
  unlike: { zero: 'Descurtir', one: 'Descurtir, 1 curtida', other: 'Descurtir, %{count} curtidas' },
  count: { zero: 'Comentários', one: '1 comentário', other: '%{count} comentários' },
  openParent: { article: 'Abrir o artigo', video: 'Abrir o vídeo' },
  parentAuthor: 'Autor(a)',
  reply: 'Responder',
  replyingTo: 'Respondendo a %{name}',
  cancelReply: 'Cancelar resposta',
  moreReplies: {
    zero: 'Não há mais respostas',
    one: 'Ver mais 1 resposta',
    other: 'Ver mais %{count} respostas',
  },
  placeholder: 'Comente algo',
  replyPlaceholder: 'Escreva uma resposta',
  send: 'Enviar',
  sending: 'Enviando',
  unavailable: 'Este comentário não está mais disponível.',
  emptyTitle: 'Nenhum comentário ainda',
  emptyMessage: 'Conte o que você achou e puxe a conversa.',
  deleteTitle: 'Excluir seu comentário?',
  deleteMessage: 'Não dá para desfazer. As respostas a ele continuam visíveis.',
  deleteConfirm: 'Excluir comentário',
  errors: {
    content_not_published:
      'Enquanto não for público, este conteúdo não recebe curtidas nem comentários.',
    reply_target_not_found: 'O comentário que você está respondendo não está mais disponível.',
  },
};
