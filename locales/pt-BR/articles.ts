import type { articles as source } from '../en-US/articles';
import type { Translation } from '../Translation';

export const articles: Translation<typeof source> = {
  heading: 'Artigos',
  subtitle: 'Notícias e opinião da comunidade',
  latest: 'Últimos artigos',
  related: 'Mais sobre estes títulos',
  linkedTitles: 'Neste artigo',
  write: 'Escrever um artigo',
  untitled: 'Sem título',
  tags: {
    news: 'Notícia',
    opinion: 'Opinião',
  },
  readingTime: '%{minutes} min de leitura',
  shortReadingTime: '%{minutes} min',
  editedOn: 'Editado em %{date}',
  draftNotice: 'Este é um rascunho. Só você pode ver.',
  showSpoiler: 'Mostrar spoiler',
  filters: {
    all: 'Todos',
    news: 'Notícias',
    opinion: 'Opinião',
    language: 'Idioma',
    anyLanguage: 'Todos os idiomas',
  },
  emptyTitle: 'Ainda não há artigos',
  emptyMessage: 'Tem algo a dizer sobre um filme ou uma série? Escreva o primeiro.',
  noMatchTitle: 'Nenhum artigo encontrado',
  noMatchMessage: 'Tente outro tipo ou outro idioma.',
  errors: {
    article_too_short: 'O artigo está curto demais para ser publicado.',
    article_too_long: 'O artigo está longo demais para ser publicado.',
  },
};
