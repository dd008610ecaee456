import type { trends as source } from '../en-US/trends';
import type { Translation } from '../Translation';

export const trends: Translation<typeof source> = {
  heading: 'O que todos estão vendo',
  pastHeading: 'O que todos viram',
  weekOf: 'Semana de %{date}',
  chooseWeek: 'Escolha uma semana',
  previousWeek: 'Semana anterior',
  onAirShows: 'Séries no ar',
  availability: {
    on_air: 'No ar',
    in_theaters: 'Nos cinemas',
  },
  movement: {
    new: 'Novo',
    up: 'Subiu da posição %{previousRank}',
    down: 'Caiu da posição %{previousRank}',
  },
  empty: {
    title: 'Nada em alta ainda',
    message:
      'O ranking semanal vem das avaliações, resenhas e listas da comunidade. As suas também contam.',
    action: 'Buscar algo para avaliar',
  },
};
