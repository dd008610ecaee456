import type { communities as source } from '../en-US/communities';
import type { Translation } from '../Translation';

export const communities: Translation<typeof source> = {
  searchPlaceholder: 'Buscar comunidades',
  tabs: {
    joined: 'Suas comunidades',
    discover: 'Descobrir',
  },
  memberCount: {
    zero: 'Nenhum membro',
    one: '%{count} membro',
    other: '%{count} membros',
  },
  owner: 'Admin',
  shareMessage: 'Participe de %{name} no Platea',
  join: {
    label: 'Participar',
    description: 'Participar de %{name}',
  },
  joined: {
    label: 'Membro',
    description: 'Membro de %{name}',
  },
  leave: {
    action: 'Sair da comunidade',
    title: 'Sair de %{name}?',
    message: 'Suas publicações continuam lá, e você pode voltar quando quiser.',
  },
  deletion: {
    action: 'Excluir comunidade',
    title: 'Excluir %{name}?',
    message: 'Todas as publicações e os comentários serão excluídos. Não é possível desfazer.',
    done: 'Comunidade excluída',
  },
  transfer: {
    action: 'Transferir comunidade',
    hint: 'Escolha quem vai administrar a comunidade.',
    title: 'Transferir a comunidade para %{name}?',
    message: 'Você continua como membro. Só essa pessoa poderá devolvê-la.',
    done: 'Agora %{name} administra a comunidade',
    emptyTitle: 'Ainda não há outros membros',
    emptyMessage: 'Quando alguém entrar, você poderá transferir a comunidade.',
  },
  ban: {
    description: 'Remover %{name}',
    action: 'Remover membro',
    title: 'Remover %{name}?',
    message:
      'Essa pessoa não poderá publicar, comentar nem voltar até você permitir. As publicações dela continuam.',
    done: 'Você removeu %{name}',
  },
  unban: {
    action: 'Readmitir',
    done: '%{name} pode participar de novo',
  },
  members: {
    heading: 'Membros',
    manage: 'Gerenciar membros',
    banned: 'Removidos',
    emptyTitle: 'Nenhum membro para mostrar',
    emptyMessage: 'Quem entrar vai aparecer aqui.',
    noBansTitle: 'Ninguém foi removido',
    noBansMessage: 'Quem você remover aparece aqui, caso você mude de ideia.',
  },
  form: {
    newHeading: 'Nova comunidade',
    editHeading: 'Editar comunidade',
    create: 'Criar comunidade',
    name: 'Nome',
    namePlaceholder: 'Noir de domingo',
    nameRequired: 'Dê um nome à sua comunidade.',
    description: 'Descrição',
    descriptionPlaceholder: 'Qual é o assunto e para quem ela é?',
    tooLong: 'Use no máximo %{maxLength} caracteres.',
    cover: 'Capa',
    coverHint: 'Sem uma capa, criamos uma com os títulos das primeiras publicações.',
  },
  ownerOnly: {
    title: 'Só para quem administra',
    message: 'Outra pessoa administra esta comunidade.',
    visitorMessage: 'Se esta comunidade é sua, entre para administrá-la.',
  },
  visitor: {
    title: 'Encontre sua turma',
    message: 'Entre para participar de comunidades, publicar e criar a sua.',
  },
  empty: {
    discover: {
      title: 'Ainda não há comunidades',
      message: 'Crie a primeira, sobre aquilo que você adora assistir.',
    },
    search: {
      title: 'Nenhuma comunidade encontrada',
      message: 'Tente outra palavra ou crie essa comunidade.',
    },
    joined: {
      title: 'Escolha sua poltrona',
      message: 'Participe de uma comunidade para ver as publicações aqui.',
      action: 'Descobrir comunidades',
    },
  },
  errors: {
    community_name_taken: 'Já existe uma comunidade com este nome.',
    cover_not_found: 'Essa capa não está mais disponível. Adicione de novo.',
    banned_from_community:
      'A administração removeu você desta comunidade. Você ainda pode ler as publicações.',
    owner_cannot_leave: 'Transfira a comunidade para outro membro antes de sair.',
    new_owner_not_member: 'Essa pessoa não é mais um membro ativo.',
  },
};
