import type { explore as source } from '../en-US/explore';
import type { Translation } from '../Translation';

export const explore: Translation<typeof source> = {
  decades: 'Por década',
  countries: 'Por país',
  allTitles: 'Todos los títulos',
  anyKind: 'Películas y series',
  anyCountry: 'Todos los países',
  sorts: {
    popular: 'Más populares',
    'top-rated': 'Mejor calificados',
    newest: 'Más recientes',
  },
  emptyTitle: 'Sin coincidencias',
  emptyMessage: 'Todavía ningún título cumple con todos estos filtros.',
};
