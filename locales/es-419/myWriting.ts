import type { myWriting as source } from '../en-US/myWriting';
import type { Translation } from '../Translation';

export const myWriting: Translation<typeof source> = {
  heading: 'Mis artículos',
  tabs: {
    draft: 'Borradores',
    published: 'Publicados',
  },
  emptyTitles: {
    draft: 'No tienes borradores',
    published: 'Aún no has publicado nada',
  },
  emptyMessages: {
    draft: 'Todo lo que empieces a escribir se guarda aquí, incluso sin conexión.',
    published: 'Comparte una noticia o tu opinión sobre una película o serie.',
  },
  unpublishedChanges: 'Cambios sin publicar',
  hidden: 'Oculto por moderación',
  options: 'Opciones de %{title}',
  continueWriting: 'Seguir escribiendo',
  unpublish: 'Retirar publicación',
  unpublishTitle: '¿Retirar este artículo?',
  unpublishMessage:
    'Volverá a tus borradores. Recuperará sus Me gusta y comentarios si lo publicas de nuevo.',
  unpublished: 'Se movió a tus borradores',
  deleteTitles: {
    draft: '¿Eliminar este borrador?',
    published: '¿Eliminar este artículo?',
  },
  deleteMessage: '“%{title}” se eliminará para siempre. No se puede deshacer.',
};
