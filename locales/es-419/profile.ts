import type { profile as source } from '../en-US/profile';
import type { Translation } from '../Translation';

export const profile: Translation<typeof source> = {
  displayName: { label: 'Nombre', rule: 'Escribe un nombre de hasta %{maxLength} caracteres.' },
  handle: {
    label: 'Usuario',
    rule: 'Usa de %{minLength} a %{maxLength} letras sin acento, números o guiones bajos.',
    available: 'Este usuario está disponible.',
  },
  visitor: {
    title: 'Tu butaca te espera',
    message:
      'Inicia sesión para calificar lo que ves y tener tus listas en todos tus dispositivos.',
  },
  setup: { message: 'Elige tu nombre y cuéntanos qué te gusta.', action: 'Empezar' },
  counts: { watched: 'Vistos', ratings: 'Calificaciones', watchlist: 'Quiero ver' },
  recentlyWatched: 'Vistos hace poco',
  errors: { handle_taken: 'Ese usuario ya está en uso. Prueba con otro.' },
};
