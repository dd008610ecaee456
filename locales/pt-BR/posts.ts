import type { posts as source } from '../en-US/posts';
import type { Translation } from '../Translation';

export const posts: Translation<typeof source> = {
  prompt: 'Publique algo…',
  openCommunity: 'Abrir %{name}',
  composer: {
    label: 'Sua publicação',
    placeholder: 'Pergunte, recomende ou comece um debate.',
    linkTitle: 'Vincular um título',
    unlinkTitle: 'Remover %{name}',
    submit: 'Publicar',
    tooLong: 'É texto demais para uma publicação.',
  },
  empty: {
    title: 'Ainda não há publicações',
    memberMessage: 'Puxe conversa com uma pergunta ou uma recomendação.',
    nonMemberMessage: 'O que os membros publicarem aparece aqui.',
    joinedMessage: 'Abra uma das suas comunidades e escreva a primeira.',
  },
  deletion: {
    action: 'Excluir publicação',
    title: 'Excluir esta publicação?',
    message: 'As curtidas e os comentários também somem. Não é possível desfazer.',
    done: 'Publicação excluída',
  },
  errors: {
    membership_required: 'Só membros podem publicar nesta comunidade.',
  },
};
