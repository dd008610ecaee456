import type { comments as source } from '../en-US/comments';
import type { Translation } from '../Translation';

export const comments: Translation<typeof source> = {
  like: {
    zero: 'Me gusta',
    one: 'Me gusta, le gusta a 1 persona',
    other: 'Me gusta, les gusta a %{count} personas',
  },
  unlike: {
    zero: 'Ya no me gusta',
    one: 'Ya no me gusta, le gusta a 1 persona',
    other: 'Ya no me gusta, les gusta a %{count} personas',
  },
  count: { zero: 'Comentarios', one: '1 comentario', other: '%{count} comentarios' },
  openParent: { article: 'Abrir el artículo', video: 'Abrir el video' },
  parentAuthor: 'Autor/a',
  reply: 'Responder',
  replyingTo: 'Respondiendo a %{name}',
  cancelReply: 'Cancelar respuesta',
  moreReplies: {
    zero: 'No hay más respuestas',
    one: 'Ver 1 respuesta más',
    other: 'Ver %{count} respuestas más',
  },
  placeholder: 'Comenta algo',
  replyPlaceholder: 'Escribe una respuesta',
  send: 'Enviar',
  sending: 'Enviando',
  unavailable: 'Este comentario ya no está disponible.',
  emptyTitle: 'Aún no hay comentarios',
  emptyMessage: 'Cuenta qué te pareció y empieza la conversación.',
  deleteTitle: '¿Eliminar tu comentario?',
  deleteMessage: 'No se puede deshacer. Las respuestas que tenga se conservarán.',
  deleteConfirm: 'Eliminar comentario',
  errors: {
    content_not_published: 'Mientras no sea público, no puede recibir Me gusta ni comentarios.',
    reply_target_not_found: 'El comentario al que respondes ya no está disponible.',
  },
};
