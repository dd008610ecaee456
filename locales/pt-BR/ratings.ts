import type { ratings as source } from '../en-US/ratings';
import type { Translation } from '../Translation';

export const ratings: Translation<typeof source> = {
  yourRating: 'Sua avaliação: %{score}',
  tapOrSlide: 'Toque ou deslize',
  clear: 'Limpar',
  clearRating: 'Limpar sua avaliação',
  watched: 'Já vi',
  wantToWatch: 'Quero ver',
  unwatched: 'Removido de Já vi',
  unwatchedAndCleared: 'Removido de Já vi, junto com sua avaliação',
  removedFromWatchlist: 'Removido de Quero ver',
  watchDate: {
    label: 'Quando você viu',
    optional: 'Opcional',
    today: 'Hoje',
    yesterday: 'Ontem',
    otherDay: 'Outro dia',
    remove: 'Sem data',
  },
};
