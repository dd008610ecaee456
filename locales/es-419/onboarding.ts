import type { onboarding as source } from '../en-US/onboarding';
import type { Translation } from '../Translation';

export const onboarding: Translation<typeof source> = {
  continue: 'Continuar',
  welcome: {
    tagline: 'Todo lo que has visto, y con quién comentarlo.',
    browse: 'Explorar sin cuenta',
  },
  profile: {
    title: 'Tu perfil',
    subtitle: 'Así te verá la comunidad. Puedes cambiarlo cuando quieras.',
    later: 'Después',
  },
  taste: {
    title: 'Tus gustos',
    subtitle: 'Toca lo que ya viste y dale estrellas.',
    skip: 'Omitir',
    progress: 'Progreso de calificaciones',
    remaining: {
      zero: 'Todo listo',
      one: 'Califica %{count} título más',
      other: 'Califica %{count} títulos más',
    },
    notSeen: 'No la he visto',
    clearRating: 'Quitar calificación',
  },
};
