import type { radar as source } from '../en-US/radar';
import type { Translation } from '../Translation';

export const radar: Translation<typeof source> = {
  heading: 'Radar de calificaciones',
  subtitle: 'Tu promedio por género · %{count}\u00a0calificaciones',
  rowTitle: 'Tu radar',
  rowHint: 'Tu promedio por género',
  chart: 'Gráfico de radar de tu calificación promedio por género',
  axis: {
    zero: '%{genre}: sin calificaciones',
    one: '%{genre}: %{score} de 5, con 1 calificación',
    other: '%{genre}: %{score} de 5, con %{count} calificaciones',
  },
  leading: {
    oneGenre: 'A la cabeza: %{first}',
    twoGenres: 'A la cabeza: %{first}, %{second}',
  },
  topRated: {
    heading: 'Te puede gustar',
    oneGenre: 'Lo mejor calificado: %{first}',
    twoGenres: 'Lo mejor calificado: %{first}, %{second}',
  },
  popular: {
    heading: 'Popular en tus géneros',
    oneGenre: 'Lo que aún no has visto: %{first}',
    twoGenres: 'Lo que aún no has visto: %{first}, %{second}',
  },
  reason: 'Le das %{score} a\u00A0%{genre}',
  noSuggestionsTitle: 'Ya lo viste todo',
  noSuggestionsMessage: 'No queda nada por sugerir en tus géneros favoritos. Prueba algo distinto.',
  search: 'Buscar',
  rateMore: {
    zero: 'Califica algunos títulos más',
    one: 'Califica 1 título más',
    other: 'Califica %{count} títulos más',
  },
  rateMoreMessage: 'Así verás tus gustos por género, con sugerencias a tu medida.',
  noGenreMessage: 'Un género entra en tu radar cuando calificas dos de sus títulos.',
  progress: '%{ratingCount} de %{minRatingCount} calificaciones',
  titlesToRate: '¿Viste alguno?',
  titlesToRateHint: 'Toca un póster para calificarlo',
  genreSubtitle: {
    zero: 'Sin calificaciones',
    one: '1 calificación · Tu promedio es %{score}',
    other: '%{count} calificaciones · Tu promedio es %{score}',
  },
  emptyGenreTitle: 'Sin calificaciones en este género',
  emptyGenreMessage: 'Los títulos que califiques aparecerán aquí.',
  shareHeading: 'Mi radar de calificaciones',
  shareSubtitle: 'Mi promedio por género, según %{count} calificaciones',
  visitorTitle: 'Descubre la forma de tus gustos',
  visitorMessage: 'Inicia sesión para ver tus calificaciones por género y recibir sugerencias.',
};
