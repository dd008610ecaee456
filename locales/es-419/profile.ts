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
  counts: {
    watched: 'Vistos',
    reviews: { zero: 'Reseñas', one: 'Reseña', other: 'Reseñas' },
    followers: { zero: 'Seguidores', one: 'Seguidor', other: 'Seguidores' },
    following: 'Siguiendo',
  },
  tabs: {
    reviews: {
      label: 'Reseñas',
      emptyTitle: 'Aún no hay reseñas',
      ownEmptyMessage: 'Elige algo que hayas visto y cuenta qué te pareció.',
      create: 'Buscar un título',
    },
    articles: {
      label: 'Artículos',
      emptyTitle: 'Aún no hay artículos',
      ownEmptyMessage: 'Comparte una noticia o tu opinión con la comunidad.',
      create: 'Escribir un artículo',
    },
    videos: {
      label: 'Videos',
      emptyTitle: 'Aún no hay videos',
      ownEmptyMessage: 'Graba tu opinión sobre una película o serie, en 3 minutos o menos.',
      create: 'Subir video',
    },
    lists: {
      label: 'Listas',
      emptyTitle: 'Aún no hay listas públicas',
      ownEmptyMessage: 'Haz pública una lista y aparecerá aquí.',
      create: 'Ir a mis listas',
    },
  },
  emptyMessage: 'Lo que publique esta persona aparecerá aquí.',
  share: 'Compartir perfil',
  shareMessage: '%{name} (@%{handle}) en Platea',
  edit: {
    heading: 'Editar perfil',
    bio: 'Biografía',
    bioPlaceholder: '¿Qué te encanta ver?',
    city: 'Ciudad',
    cityHint: 'Opcional. Cualquiera puede verla en tu perfil.',
    tooLong: 'Usa hasta %{maxLength} caracteres.',
  },
  errors: {
    handle_taken: 'Ese usuario ya está en uso. Prueba con otro.',
    avatar_not_found: 'Esa foto ya no está disponible. Elígela de nuevo.',
  },
};
