import type { navigation as source } from '../en-US/navigation';
import type { Translation } from '../Translation';

export const navigation: Translation<typeof source> = {
  tabs: {
    home: 'Início',
    explore: 'Explorar',
    lists: 'Listas',
    communities: 'Comunidades',
    profile: 'Perfil',
  },
  notFound: {
    title: 'Esta cena foi cortada',
    message: 'O link pode estar incompleto ou desatualizado.',
    goHome: 'Ir para o início',
  },
  appError: {
    title: 'Algo deu errado',
    message: 'O Platea teve um problema. Suas avaliações e listas estão a salvo.',
  },
};
