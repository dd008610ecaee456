import type { follows as source } from '../en-US/follows';
import type { Translation } from '../Translation';

export const follows: Translation<typeof source> = {
  follow: {
    label: 'Seguir',
    description: 'Seguir %{name}',
  },
  following: {
    label: 'Seguindo',
    description: 'Seguindo %{name}',
  },
  tabs: { followers: 'Seguidores', following: 'Seguindo' },
  followsYou: 'Segue\u00a0você',
  suggested: 'Pessoas para seguir',
  mutualCount: {
    zero: 'Nenhuma conexão em comum',
    one: '%{count} conexão em comum',
    other: '%{count} conexões em comum',
  },
  empty: {
    followers: {
      title: 'Nenhum seguidor ainda',
      message: 'Quem seguir este perfil aparece aqui.',
      ownMessage: 'Conte aos seus amigos que você está aqui.',
    },
    following: {
      title: 'Ninguém por aqui ainda',
      message: 'Esta pessoa ainda não segue ninguém.',
      ownMessage: 'Siga pessoas para ver as resenhas e listas delas no Início.',
    },
  },
  errors: {
    cannot_follow_self: 'Esse é o seu próprio perfil.',
    follow_limit_reached: 'Você não pode seguir mais pessoas. Deixe de seguir alguém primeiro.',
  },
};
