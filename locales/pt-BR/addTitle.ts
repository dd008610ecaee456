import type { addTitle as source } from '../en-US/addTitle';
import type { Translation } from '../Translation';

export const addTitle: Translation<typeof source> = {
  prompt: 'Não achou? Adicione',
  heading: 'Adicionar um título',
  name: 'Nome',
  nameRequired: 'Digite o nome do título.',
  nameTooLong: 'Use no máximo %{maxLength} caracteres.',
  year: 'Ano',
  yearPlaceholder: 'Opcional',
  yearInvalid: 'Digite um ano entre %{min} e %{max}.',
  nearMatches: 'É algum destes?',
  submit: 'Adicionar título',
  submitAnyway: 'Não, adicionar meu título',
  explanation:
    'Dá para avaliar, resenhar e colocar em listas na hora. Ele aparece para todos quando aprovarmos.',
  awaitingReview:
    'Adicionado por um membro e aguardando revisão. Você já pode avaliar, resenhar e colocar em listas.',
};
