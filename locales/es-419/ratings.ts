import type { ratings as source } from '../en-US/ratings';
import type { Translation } from '../Translation';

export const ratings: Translation<typeof source> = {
  yourRating: 'Tu calificación: %{score}',
  tapOrSlide: 'Toca o desliza',
  clear: 'Borrar',
  clearRating: 'Borrar tu calificación',
  watched: 'Visto',
  wantToWatch: 'Quiero ver',
  unwatched: 'Se quitó de Vistos',
  unwatchedAndCleared: 'Se quitó de Vistos y se borró tu calificación',
  removedFromWatchlist: 'Se quitó de Quiero ver',
  watchDate: {
    label: 'Cuándo lo viste',
    optional: 'Opcional',
    today: 'Hoy',
    yesterday: 'Ayer',
    otherDay: 'Otro día',
    remove: 'Sin fecha',
  },
};
