import type { follows as source } from '../en-US/follows';
import type { Translation } from '../Translation';

export const follows: Translation<typeof source> = {
  follow: {
    label: 'Seguir',
    description: 'Seguir a %{name}',
  },
  following: {
    label: 'Siguiendo',
    description: 'Siguiendo a %{name}',
  },
  tabs: { followers: 'Seguidores', following: 'Siguiendo' },
  followsYou: 'Te\u00a0sigue',
  suggested: 'Personas para seguir',
  mutualCount: {
    zero: 'Sin conexiones en común',
    one: '%{count} conexión en común',
    other: '%{count} conexiones en común',
  },
  empty: {
    followers: {
      title: 'Aún no hay seguidores',
      message: 'Quienes sigan este perfil aparecerán aquí.',
      ownMessage: 'Cuéntales a tus amistades que estás aquí.',
    },
    following: {
      title: 'Aún no hay nadie aquí',
      message: 'Esta persona aún no sigue a nadie.',
      ownMessage: 'Sigue a otras personas para ver sus reseñas y listas en Inicio.',
    },
  },
  errors: {
    cannot_follow_self: 'Ese es tu propio perfil.',
    follow_limit_reached: 'No puedes seguir a más personas. Primero deja de seguir a alguien.',
  },
};
