import type { notifications as source } from '../en-US/notifications';
import type { Translation } from '../Translation';

export const notifications: Translation<typeof source> = {
  heading: 'Notificaciones',
  bell: {
    zero: 'Notificaciones',
    one: 'Notificaciones, 1 sin leer',
    other: 'Notificaciones, %{count} sin leer',
  },
  new: 'Nuevas',
  earlier: 'Anteriores',
  unread: 'Sin leer',
  emptyTitle: 'Todo tranquilo por ahora',
  emptyMessage: 'Aquí verás los Me gusta, los comentarios y quién empieza a seguirte.',
  emptyAction: 'Buscar algo para reseñar',
  visitorTitle: 'No te pierdas ninguna respuesta',
  visitorMessage:
    'Inicia sesión para ver a quién le gustan tus reseñas, quién te responde y quién te sigue.',
  push: {
    undetermined: 'Entérate de las respuestas aunque Platea esté cerrada.',
    granted: 'Las notificaciones push están permitidas en este teléfono.',
    denied: 'Las notificaciones push están desactivadas. Seguirás viendo tu actividad en Platea.',
    unsupported: 'Esta versión de la app no puede recibir notificaciones push.',
    enable: 'Activar',
    openSettings: 'Configurar',
  },
  settings: {
    heading: 'Configuración de notificaciones',
    activity: 'Actividad',
    hint: 'En la app y en las notificaciones push.',
    like: { label: 'Me gusta', description: 'En todo lo que publicas' },
    comment: {
      label: 'Comentarios',
      description: 'En tus reseñas, artículos, videos y publicaciones',
    },
    reply: { label: 'Respuestas', description: 'Cuando alguien responde a tu comentario' },
    follow: { label: 'Nuevos seguidores', description: 'Cuando alguien empieza a seguirte' },
    communityPost: { label: 'Comunidades', description: 'Publicaciones nuevas en tus comunidades' },
  },
  like: {
    review: {
      zero: 'A %{actor} le gustó tu reseña',
      one: 'A %{actor} y %{previousActor} les gustó tu reseña',
      other: 'A %{actor} y %{count} personas más les gustó tu reseña',
    },
    article: {
      zero: 'A %{actor} le gustó tu artículo',
      one: 'A %{actor} y %{previousActor} les gustó tu artículo',
      other: 'A %{actor} y %{count} personas más les gustó tu artículo',
    },
    video: {
      zero: 'A %{actor} le gustó tu video',
      one: 'A %{actor} y %{previousActor} les gustó tu video',
      other: 'A %{actor} y %{count} personas más les gustó tu video',
    },
    list: {
      zero: 'A %{actor} le gustó tu lista',
      one: 'A %{actor} y %{previousActor} les gustó tu lista',
      other: 'A %{actor} y %{count} personas más les gustó tu lista',
    },
    post: {
      zero: 'A %{actor} le gustó tu publicación',
      one: 'A %{actor} y %{previousActor} les gustó tu publicación',
      other: 'A %{actor} y %{count} personas más les gustó tu publicación',
    },
    comment: {
      zero: 'A %{actor} le gustó tu comentario',
      one: 'A %{actor} y %{previousActor} les gustó tu comentario',
      other: 'A %{actor} y %{count} personas más les gustó tu comentario',
    },
  },
  comment: {
    review: {
      zero: '%{actor} comentó tu reseña',
      one: '%{actor} y %{previousActor} comentaron tu reseña',
      other: '%{actor} y %{count} personas más comentaron tu reseña',
    },
    article: {
      zero: '%{actor} comentó tu artículo',
      one: '%{actor} y %{previousActor} comentaron tu artículo',
      other: '%{actor} y %{count} personas más comentaron tu artículo',
    },
    video: {
      zero: '%{actor} comentó tu video',
      one: '%{actor} y %{previousActor} comentaron tu video',
      other: '%{actor} y %{count} personas más comentaron tu video',
    },
    post: {
      zero: '%{actor} comentó tu publicación',
      one: '%{actor} y %{previousActor} comentaron tu publicación',
      other: '%{actor} y %{count} personas más comentaron tu publicación',
    },
  },
  reply: {
    zero: '%{actor} respondió a tu comentario',
    one: '%{actor} y %{previousActor} respondieron a tu comentario',
    other: '%{actor} y %{count} personas más respondieron a tu comentario',
  },
  follow: {
    zero: '%{actor} comenzó a seguirte',
    one: '%{actor} y %{previousActor} comenzaron a seguirte',
    other: '%{actor} y %{count} personas más comenzaron a seguirte',
  },
  communityPost: {
    zero: '%{actor} publicó en tu comunidad',
    one: '%{actor} y %{previousActor} publicaron en tu comunidad',
    other: '%{actor} y %{count} personas más publicaron en tu comunidad',
  },
};
