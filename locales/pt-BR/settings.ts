import type { settings as source } from '../en-US/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof source> = {
  language: 'Idioma',
  signOut: {
    action: 'Sair',
    discardAction: 'Descartar e sair',
    title: 'Sair do Platea?',
    message: {
      zero: 'Suas avaliações e listas continuam na sua conta.',
      one: '%{count} alteração ainda não foi sincronizada. Se você sair agora, ela será perdida.',
      other:
        '%{count} alterações ainda não foram sincronizadas. Se você sair agora, elas serão perdidas.',
    },
  },
};
