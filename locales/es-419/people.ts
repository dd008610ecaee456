import type { people as source } from '../en-US/people';
import type { Translation } from '../Translation';

export const people: Translation<typeof source> = {
  castAndCrew: 'Elenco y equipo',
  noCreditsTitle: 'Aún no hay créditos',
  noCreditsMessage: 'El elenco y el equipo aparecerán aquí cuando lleguen al catálogo.',
  filmography: 'Filmografía',
  allRoles: 'Todo',
};
