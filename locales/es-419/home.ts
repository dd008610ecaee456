import type { home as source } from '../en-US/home';
import type { Translation } from '../Translation';

export const home: Translation<typeof source> = {
  tabs: {
    forYou: 'Para ti',
    following: 'Siguiendo',
    trends: 'Tendencias',
  },
  featuredToday: 'Destacado de hoy',
  trending: 'Top de la semana',
  following: {
    visitor: {
      title: 'Sigue a gente con tus gustos',
      message: 'Inicia sesión para ver sus reseñas, artículos, videos y listas en un solo lugar.',
      action: 'Iniciar sesión',
    },
    empty: {
      title: 'Aún no hay nada aquí',
      message: 'Sigue a algunas personas y aquí verás todo lo que publiquen.',
      action: 'Buscar amigos',
    },
    ready: {
      title: 'Ya tienes algo para leer',
      message: 'Sigue a más personas o mira lo que ya han publicado.',
      action: 'Ver publicaciones',
    },
  },
  create: {
    heading: 'Crear',
    pickTitle: '¿Qué viste?',
    review: {
      label: 'Reseña',
      description: 'Califica un título y cuenta por qué',
    },
    article: {
      label: 'Artículo',
      description: 'Comparte una noticia o tu opinión',
    },
    video: {
      label: 'Video',
      description: 'Graba o sube un clip corto',
    },
    list: {
      label: 'Lista',
      description: 'Ordena o reúne tus favoritos',
    },
  },
};
