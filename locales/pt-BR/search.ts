import type { search as source } from '../en-US/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof source> = {
  exploreHeading: 'Explorar',
  titlePlaceholder: 'Buscar filmes e séries',
  popularTitles: 'Favoritos do público',
  emptyTitle: 'Nenhum título encontrado',
  emptyMessage: 'Confira a grafia ou tente o título original.',
  showMore: 'Mostrar mais',
  localResults: 'Buscando apenas nos títulos salvos no seu celular.',
  selectedCount: {
    zero: 'Nenhum selecionado',
    one: '%{count} selecionado',
    other: '%{count} selecionados',
  },
  selectionFull: 'Você chegou ao limite. Remova um título para adicionar outro.',
};
