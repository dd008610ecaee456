import type { trends as source } from '../en-US/trends';
import type { Translation } from '../Translation';

export const trends: Translation<typeof source> = {
  heading: 'Lo que todo el mundo ve',
  pastHeading: 'Lo que todo el mundo vio',
  weekOf: 'Semana del %{date}',
  chooseWeek: 'Elige una semana',
  previousWeek: 'Semana anterior',
  onAirShows: 'Series al aire',
  availability: {
    on_air: 'Al aire',
    in_theaters: 'En cartelera',
  },
  movement: {
    new: 'Nuevo',
    up: 'Sube desde el puesto %{previousRank}',
    down: 'Baja desde el puesto %{previousRank}',
  },
  empty: {
    title: 'Aún no hay tendencias',
    message:
      'El ranking semanal sale de las calificaciones, reseñas y listas de la comunidad. Las tuyas también cuentan.',
    action: 'Buscar algo para calificar',
  },
};
