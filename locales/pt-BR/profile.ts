import type { profile as source } from '../en-US/profile';
import type { Translation } from '../Translation';

export const profile: Translation<typeof source> = {
  displayName: { label: 'Nome', rule: 'Digite um nome de até %{maxLength} caracteres.' },
  handle: {
    label: 'Usuário',
    rule: 'Use de %{minLength} a %{maxLength} letras sem acento, números ou sublinhados.',
    available: 'Este usuário está disponível.',
  },
  visitor: {
    title: 'Sua poltrona espera por você',
    message: 'Entre para avaliar o que você vê e ter suas listas em todos os aparelhos.',
  },
  setup: { message: 'Escolha seu nome e conte do que você gosta.', action: 'Começar' },
  counts: { watched: 'Já vi', ratings: 'Avaliações', watchlist: 'Quero ver' },
  recentlyWatched: 'Vistos há pouco',
  errors: { handle_taken: 'Esse usuário já está em uso. Tente outro.' },
};
