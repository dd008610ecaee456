import type { search as source } from '../en-US/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof source> = {
  exploreHeading: 'Explorar',
  titlePlaceholder: 'Buscar películas y series',
  popularTitles: 'Favoritos del público',
  emptyTitle: 'No encontramos títulos',
  emptyMessage: 'Revisa cómo lo escribiste o prueba con el título original.',
  showMore: 'Mostrar más',
  localResults: 'Buscando solo en los títulos guardados en tu teléfono.',
  selectedCount: {
    zero: 'Ninguno seleccionado',
    one: '%{count} seleccionado',
    other: '%{count} seleccionados',
  },
  selectionFull: 'Llegaste al límite. Quita un título para agregar otro.',
};
