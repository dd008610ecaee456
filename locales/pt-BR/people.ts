import type { people as source } from '../en-US/people';
import type { Translation } from '../Translation';

export const people: Translation<typeof source> = {
  castAndCrew: 'Elenco e equipe',
  noCreditsTitle: 'Ainda não há créditos',
  noCreditsMessage: 'O elenco e a equipe aparecem aqui quando entrarem no catálogo.',
  filmography: 'Filmografia',
  allRoles: 'Tudo',
};
