import type { navigation as source } from '../en-US/navigation';
import type { Translation } from '../Translation';

export const navigation: Translation<typeof source> = {
  tabs: {
    home: 'Inicio',
    explore: 'Explorar',
    lists: 'Listas',
    communities: 'Comunidades',
    profile: 'Perfil',
  },
  notFound: {
    title: 'Esta escena quedó fuera',
    message: 'Puede que el enlace esté incompleto o ya no funcione.',
    goHome: 'Ir al inicio',
  },
  appError: {
    title: 'Algo salió mal',
    message: 'Platea tuvo un problema. Tus calificaciones y listas están a salvo.',
  },
};
