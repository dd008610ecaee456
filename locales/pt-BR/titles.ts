import type { titles as source } from '../en-US/titles';
import type { Translation } from '../Translation';

export const titles: Translation<typeof source> = {
  cast: 'Elenco',
  crew: 'Equipe',
  awards: 'Prêmios',
  winner: 'Venceu',
  nominee: 'Indicação',
  details: 'Detalhes',
  kind: 'Tipo',
  country: 'País',
  genres: 'Gênero',
  trailer: 'Trailer',
  similarTitles: 'Títulos semelhantes',
  ratingCount: {
    zero: 'Nenhuma avaliação',
    one: '%{count} avaliação',
    other: '%{count} avaliações',
  },
  seasonCount: {
    zero: 'Nenhuma temporada',
    one: '%{count} temporada',
    other: '%{count} temporadas',
  },
  emptyCatalogTitle: 'Ainda não há títulos',
  emptyCatalogMessage: 'Filmes e séries aparecem aqui conforme entram no catálogo.',
  collections: {
    recent: 'Lançamentos',
    popular: 'Populares no Platea',
    'latin-america': 'Da América Latina',
    shows: 'Séries para maratonar',
    'top-rated': 'Mais bem avaliados',
    classics: 'Clássicos',
  },
};
