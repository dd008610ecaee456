import type { radar as source } from '../en-US/radar';
import type { Translation } from '../Translation';

export const radar: Translation<typeof source> = {
  heading: 'Radar de avaliações',
  subtitle: 'Sua média por gênero, em %{count} avaliações',
  rowTitle: 'Seu radar',
  rowHint: 'Sua média por gênero',
  chart: 'Gráfico de radar da sua avaliação média por gênero',
  axis: {
    zero: '%{genre}: nenhuma avaliação',
    one: '%{genre}: %{score} de 5, em 1 avaliação',
    other: '%{genre}: %{score} de 5, em %{count} avaliações',
  },
  leading: {
    oneGenre: '%{first} lidera',
    twoGenres: '%{first} e %{second} lideram',
  },
  topRated: {
    heading: 'Você pode gostar',
    oneGenre: 'Mais bem avaliados em %{first}',
    twoGenres: 'Mais bem avaliados em %{first} e %{second}',
  },
  popular: {
    heading: 'Populares nos seus gêneros',
    oneGenre: 'O que falta ver em %{first}',
    twoGenres: 'O que falta ver em %{first} e %{second}',
  },
  reason: 'Você dá %{score} a\u00A0%{genre}',
  noSuggestionsTitle: 'Você já viu tudo',
  noSuggestionsMessage:
    'Não sobrou nada para sugerir nos seus gêneros favoritos. Que tal algo diferente?',
  search: 'Buscar',
  rateMore: {
    zero: 'Avalie mais alguns títulos',
    one: 'Avalie mais 1 título',
    other: 'Avalie mais %{count} títulos',
  },
  rateMoreMessage: 'Aí você vê seu gosto por gênero, com sugestões sob medida.',
  noGenreMessage: 'Um gênero entra no seu radar quando você avalia dois títulos dele.',
  progress: '%{ratingCount} de %{minRatingCount} avaliações',
  titlesToRate: 'Já viu algum destes?',
  titlesToRateHint: 'Toque em um pôster para avaliar',
  genreSubtitle: {
    zero: 'Nenhuma avaliação',
    one: '1 avaliação · Sua média é %{score}',
    other: '%{count} avaliações · Sua média é %{score}',
  },
  emptyGenreTitle: 'Nenhuma avaliação neste gênero',
  emptyGenreMessage: 'Os títulos que você avaliar vão aparecer aqui.',
  shareHeading: 'Meu radar de avaliações',
  shareSubtitle: 'Minha média por gênero, em %{count} avaliações',
  visitorTitle: 'Veja o mapa do seu gosto',
  visitorMessage: 'Entre para ver suas avaliações por gênero e receber sugestões.',
};
