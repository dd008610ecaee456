import type { articles as source } from '../en-US/articles';
import type { Translation } from '../Translation';

export const articles: Translation<typeof source> = {
  heading: 'Artículos',
  subtitle: 'Noticias y opinión de la comunidad',
  latest: 'Últimos artículos',
  related: 'Más sobre estos títulos',
  linkedTitles: 'En este artículo',
  write: 'Escribir un artículo',
  untitled: 'Sin título',
  tags: {
    news: 'Noticia',
    opinion: 'Opinión',
  },
  readingTime: '%{minutes} min de lectura',
  shortReadingTime: '%{minutes} min',
  editedOn: 'Editado el %{date}',
  draftNotice: 'Es un borrador. Solo tú puedes verlo.',
  showSpoiler: 'Mostrar spoiler',
  filters: {
    all: 'Todos',
    news: 'Noticias',
    opinion: 'Opinión',
    language: 'Idioma',
    anyLanguage: 'Todos los idiomas',
  },
  emptyTitle: 'Aún no hay artículos',
  emptyMessage: '¿Tienes algo que decir sobre una película o serie? Escribe el primero.',
  noMatchTitle: 'Ningún artículo coincide',
  noMatchMessage: 'Prueba con otro tipo u otro idioma.',
  errors: {
    article_too_short: 'El artículo es demasiado corto para publicarlo.',
    article_too_long: 'El artículo es demasiado largo para publicarlo.',
  },
};
