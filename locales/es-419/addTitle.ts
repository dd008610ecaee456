import type { addTitle as source } from '../en-US/addTitle';
import type { Translation } from '../Translation';

export const addTitle: Translation<typeof source> = {
  prompt: '¿No aparece? Agrégalo',
  heading: 'Agregar un título',
  name: 'Nombre',
  nameRequired: 'Escribe el nombre del título.',
  nameTooLong: 'Usa máximo %{maxLength} caracteres.',
  year: 'Año',
  yearPlaceholder: 'Opcional',
  yearInvalid: 'Escribe un año entre %{min} y %{max}.',
  nearMatches: '¿Es alguno de estos?',
  submit: 'Agregar título',
  submitAnyway: 'No, agregar mi título',
  explanation:
    'Podrás calificarlo, reseñarlo y ponerlo en listas al instante. Los demás lo encontrarán cuando lo aprobemos.',
  awaitingReview:
    'Lo agregó un miembro y está pendiente de revisión. Ya puedes calificarlo, reseñarlo y ponerlo en tus listas.',
};
