import type { reviews as source } from '../en-US/reviews';
import type { Translation } from '../Translation';

export const reviews: Translation<typeof source> = {
  heading: 'Resenhas',
  write: 'Escrever resenha',
  edit: 'Editar resenha',
  yourReview: 'Sua resenha',
  reviewed: 'resenhou',
  edited: 'Editada',
  shareMessage: 'Resenha de %{name}, por %{author}',
  revealSpoiler: 'Spoilers · Ver resenha',
  sort: { helpful: 'Mais úteis', new: 'Recentes' },
  emptyTitle: 'Nenhuma resenha ainda',
  emptyMessage: 'Já viu? Conte o que achou antes de todo mundo.',
  editor: {
    placeholder: 'O que ficou com você depois dos créditos?',
    tapToRate: 'Toque ou deslize para avaliar',
    replacesRating: 'Substitui sua avaliação de %{score}',
    spoiler: 'Contém spoilers',
    spoilerHint: 'O texto só aparece com um toque.',
    minLength: 'No mínimo %{count} caracteres',
    tooShort: {
      zero: 'Pronta para publicar',
      one: 'Escreva mais %{count} caractere',
      other: 'Escreva mais %{count} caracteres',
    },
    tooLong: {
      zero: 'Pronta para publicar',
      one: '%{count} caractere acima do limite',
      other: '%{count} caracteres acima do limite',
    },
    scoreRequired: 'Dê suas estrelas para publicar',
    ready: 'Pronta para publicar',
    unpublishedChanges: 'Estas alterações só aparecem quando você publicar.',
    publish: 'Publicar',
    published: 'Sua resenha foi publicada',
    saveDraft: 'Salvar rascunho',
    draftSaved: 'Rascunho salvo',
    visitorTitle: 'Conte o que você achou',
    visitorMessage: 'Entre para escrever resenhas e conversar sobre elas com mais fãs.',
  },
  draft: {
    status: 'Rascunho',
    label: 'Resenha',
    discard: 'Descartar rascunho',
    discardTitle: 'Descartar este rascunho?',
    discardMessage: 'O que você não publicou sobre %{name} será perdido.',
  },
  deletion: {
    action: 'Excluir resenha',
    title: 'Excluir sua resenha?',
    message:
      'As curtidas e os comentários vão junto, e não dá para desfazer. Sua avaliação continua.',
    done: 'Resenha excluída',
  },
  ratingRequired: {
    title: 'Sua resenha depende disso',
    message:
      'Uma resenha publicada precisa da sua avaliação, e o que você avalia fica em Já vi. Você pode mudar as estrelas ou excluir a resenha primeiro. Nada foi removido.',
    openReview: 'Ver minha resenha',
  },
  errors: {
    review_requires_rating: 'Sua resenha depende desta avaliação. Exclua a resenha primeiro.',
  },
};
