import type { onboarding as source } from '../en-US/onboarding';
import type { Translation } from '../Translation';

export const onboarding: Translation<typeof source> = {
  continue: 'Continuar',
  welcome: {
    tagline: 'Tudo o que você viu, e com quem conversar sobre isso.',
    browse: 'Explorar sem conta',
  },
  profile: {
    title: 'Seu perfil',
    subtitle: 'É assim que a comunidade vai ver você. Dá para mudar quando quiser.',
    later: 'Depois',
  },
  taste: {
    title: 'Seu gosto',
    subtitle: 'Toque no que você já viu e dê estrelas.',
    skip: 'Pular',
    progress: 'Progresso das avaliações',
    remaining: {
      zero: 'Tudo pronto',
      one: 'Avalie mais %{count} título',
      other: 'Avalie mais %{count} títulos',
    },
    notSeen: 'Ainda não vi',
    clearRating: 'Remover avaliação',
  },
};
