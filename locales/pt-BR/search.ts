import type { search as source } from '../en-US/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof source> = {
  exploreHeading: 'Explorar',
  placeholder: 'Títulos, pessoas, listas',
  shortPlaceholder: 'Buscar no Platea',
  filters: {
    all: 'Tudo',
    titles: 'Títulos',
    people: 'Pessoas',
    users: 'Membros',
    lists: 'Listas',
    communities: 'Comunidades',
  },
  noResults: {
    people: 'Ninguém do elenco ou da equipe tem esse nome.',
    users: 'Nenhum membro tem esse nome ou usuário.',
    lists: 'Nenhuma lista pública tem esse nome.',
    communities: 'Nenhuma comunidade combina com essas palavras.',
  },
  recent: {
    heading: 'Buscas recentes',
    clear: 'Limpar',
    remove: 'Remover %{query} das buscas recentes',
    emptyTitle: 'Busque em todo o Platea',
    emptyMessage: 'Encontre filmes, séries, elenco e equipe, membros, listas e comunidades.',
  },
  titlePlaceholder: 'Buscar filmes e séries',
  popularTitles: 'Favoritos do público',
  emptyTitle: 'Nenhum resultado',
  emptyMessage: 'Confira a grafia ou tente o título original.',
  showMore: 'Mostrar mais',
  localResults: 'Buscando só nos títulos salvos no celular.',
  selectedCount: {
    zero: 'Nenhum selecionado',
    one: '%{count} selecionado',
    other: '%{count} selecionados',
  },
  selectionFull: 'Você chegou ao limite. Remova um título para adicionar outro.',
};
