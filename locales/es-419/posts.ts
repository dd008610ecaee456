import type { posts as source } from '../en-US/posts';
import type { Translation } from '../Translation';

export const posts: Translation<typeof source> = {
  prompt: 'Publica algo…',
  openCommunity: 'Abrir %{name}',
  composer: {
    label: 'Tu publicación',
    placeholder: 'Pregunta, recomienda o abre un debate.',
    linkTitle: 'Vincular un título',
    unlinkTitle: 'Quitar %{name}',
    submit: 'Publicar',
    tooLong: 'Es demasiado texto para una publicación.',
  },
  empty: {
    title: 'Aún no hay publicaciones',
    memberMessage: 'Rompe el hielo con una pregunta o una recomendación.',
    nonMemberMessage: 'Aquí aparecerá lo que publiquen los miembros.',
    joinedMessage: 'Abre una de tus comunidades y escribe la primera.',
  },
  deletion: {
    action: 'Eliminar publicación',
    title: '¿Eliminar esta publicación?',
    message: 'También se perderán sus Me gusta y comentarios. No se puede deshacer.',
    done: 'Publicación eliminada',
  },
  errors: {
    membership_required: 'Solo los miembros pueden publicar en esta comunidad.',
  },
};
