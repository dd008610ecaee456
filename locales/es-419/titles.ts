import type { titles as source } from '../en-US/titles';
import type { Translation } from '../Translation';

export const titles: Translation<typeof source> = {
  cast: 'Elenco',
  crew: 'Equipo',
  awards: 'Premios',
  winner: 'Ganó',
  nominee: 'Nominación',
  details: 'Detalles',
  kind: 'Tipo',
  country: 'País',
  genres: 'Género',
  trailer: 'Tráiler',
  similarTitles: 'Títulos similares',
  ratingCount: {
    zero: 'Aún sin calificaciones',
    one: '%{count} calificación',
    other: '%{count} calificaciones',
  },
  seasonCount: {
    zero: 'Sin temporadas',
    one: '%{count} temporada',
    other: '%{count} temporadas',
  },
  emptyCatalogTitle: 'Aún no hay títulos',
  emptyCatalogMessage: 'Las películas y series aparecen aquí a medida que llegan al catálogo.',
  collections: {
    recent: 'Estrenos recientes',
    popular: 'Popular en Platea',
    'latin-america': 'De América Latina',
    shows: 'Series para maratonear',
    'top-rated': 'Lo mejor calificado',
    classics: 'Clásicos',
  },
};
