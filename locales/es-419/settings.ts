import type { settings as source } from '../en-US/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof source> = {
  language: 'Idioma',
  signOut: {
    action: 'Cerrar sesión',
    discardAction: 'Descartar y cerrar sesión',
    title: '¿Cerrar sesión en Platea?',
    message: {
      zero: 'Tus calificaciones y listas se quedan en tu cuenta.',
      one: '%{count} cambio aún no se sincroniza. Si cierras sesión ahora, se perderá.',
      other: '%{count} cambios aún no se sincronizan. Si cierras sesión ahora, se perderán.',
    },
  },
};
