import type { explore as source } from '../en-US/explore';
import type { Translation } from '../Translation';

export const explore: Translation<typeof source> = {
  decades: 'Por década',
  countries: 'Por país',
  allTitles: 'Todos os títulos',
  anyKind: 'Filmes e séries',
  anyCountry: 'Todos os países',
  sorts: {
    popular: 'Mais populares',
    'top-rated': 'Mais bem avaliados',
    newest: 'Mais recentes',
  },
  emptyTitle: 'Nenhum resultado',
  emptyMessage: 'Nenhum título combina com todos esses filtros por enquanto.',
};
