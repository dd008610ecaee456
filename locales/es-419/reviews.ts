import type { reviews as source } from '../en-US/reviews';
import type { Translation } from '../Translation';

export const reviews: Translation<typeof source> = {
  heading: 'Reseñas',
  write: 'Escribir reseña',
  edit: 'Editar reseña',
  yourReview: 'Tu reseña',
  reviewed: 'reseñó',
  edited: 'Editada',
  shareMessage: 'Reseña de %{name}, por %{author}',
  revealSpoiler: 'Spoilers · Ver reseña',
  sort: { helpful: 'Más útiles', new: 'Recientes' },
  emptyTitle: 'Aún no hay reseñas',
  emptyMessage: '¿Ya la viste? Cuenta qué te pareció antes que nadie.',
  editor: {
    placeholder: '¿Con qué te quedaste después de los créditos?',
    tapToRate: 'Toca o desliza para calificar',
    replacesRating: 'Reemplaza tu calificación de %{score}',
    spoiler: 'Contiene spoilers',
    spoilerHint: 'Tu texto se muestra solo al tocarlo.',
    minLength: 'Mínimo %{count} caracteres',
    tooShort: {
      zero: 'Lista para publicar',
      one: 'Escribe %{count} carácter más',
      other: 'Escribe %{count} caracteres más',
    },
    tooLong: {
      zero: 'Lista para publicar',
      one: 'Sobra %{count} carácter',
      other: 'Sobran %{count} caracteres',
    },
    scoreRequired: 'Elige tus estrellas para publicar',
    ready: 'Lista para publicar',
    unpublishedChanges: 'Estos cambios se verán cuando los publiques.',
    publish: 'Publicar',
    published: 'Tu reseña ya está publicada',
    saveDraft: 'Guardar borrador',
    draftSaved: 'Borrador guardado',
    visitorTitle: 'Cuenta qué te pareció',
    visitorMessage: 'Inicia sesión para escribir reseñas y comentarlas con más fans.',
  },
  draft: {
    status: 'Borrador',
    label: 'Reseña',
    discard: 'Descartar borrador',
    discardTitle: '¿Descartar este borrador?',
    discardMessage: 'Se perderá lo que no hayas publicado sobre %{name}.',
  },
  deletion: {
    action: 'Eliminar reseña',
    title: '¿Eliminar tu reseña?',
    message:
      'También se eliminan sus Me gusta y comentarios, y no se puede deshacer. Tu calificación se conserva.',
    done: 'Reseña eliminada',
  },
  ratingRequired: {
    title: 'Tu reseña depende de esto',
    message:
      'Una reseña publicada necesita tu calificación, y lo que calificas se queda en Vistos. Puedes cambiar las estrellas o eliminar primero la reseña. No se quitó nada.',
    openReview: 'Ver mi reseña',
  },
  errors: {
    review_requires_rating: 'Tu reseña depende de esta calificación. Elimina primero la reseña.',
  },
};
