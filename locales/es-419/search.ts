import type { search as source } from '../en-US/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof source> = {
  exploreHeading: 'Explorar',
  placeholder: 'Títulos, personas, listas',
  shortPlaceholder: 'Buscar en Platea',
  filters: {
    all: 'Todo',
    titles: 'Títulos',
    people: 'Personas',
    users: 'Miembros',
    lists: 'Listas',
    communities: 'Comunidades',
  },
  noResults: {
    people: 'Nadie del elenco ni del equipo se llama así.',
    users: 'Ningún miembro tiene ese nombre o usuario.',
    lists: 'Ninguna lista pública se llama así.',
    communities: 'Ninguna comunidad coincide con esas palabras.',
  },
  recent: {
    heading: 'Búsquedas recientes',
    clear: 'Borrar',
    remove: 'Quitar %{query} de las búsquedas recientes',
    emptyTitle: 'Busca en todo Platea',
    emptyMessage: 'Encuentra películas, series, elenco y equipo, miembros, listas y comunidades.',
  },
  titlePlaceholder: 'Buscar películas y series',
  popularTitles: 'Favoritos del público',
  emptyTitle: 'Sin resultados',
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
