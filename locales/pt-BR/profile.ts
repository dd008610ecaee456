import type { profile as source } from '../en-US/profile';
import type { Translation } from '../Translation';

export const profile: Translation<typeof source> = {
  displayName: { label: 'Nome', rule: 'Digite um nome de até %{maxLength} caracteres.' },
  handle: {
    label: 'Usuário',
    rule: 'Use de %{minLength} a %{maxLength} letras sem acento, números ou sublinhados.',
    available: 'Este usuário está disponível.',
  },
  visitor: {
    title: 'Sua poltrona espera por você',
    message: 'Entre para avaliar o que você vê e ter suas listas em todos os aparelhos.',
  },
  setup: { message: 'Escolha seu nome e conte do que você gosta.', action: 'Começar' },
  counts: {
    watched: 'Vistos',
    reviews: { zero: 'Resenhas', one: 'Resenha', other: 'Resenhas' },
    followers: { zero: 'Seguidores', one: 'Seguidor', other: 'Seguidores' },
    following: 'Seguindo',
  },
  tabs: {
    reviews: {
      label: 'Resenhas',
      emptyTitle: 'Nenhuma resenha ainda',
      ownEmptyMessage: 'Escolha algo que você viu e conte o que achou.',
      create: 'Buscar um título',
    },
    articles: {
      label: 'Artigos',
      emptyTitle: 'Nenhum artigo ainda',
      ownEmptyMessage: 'Compartilhe uma notícia ou sua opinião com a comunidade.',
      create: 'Escrever um artigo',
    },
    videos: {
      label: 'Vídeos',
      emptyTitle: 'Nenhum vídeo ainda',
      ownEmptyMessage: 'Grave sua opinião sobre um filme ou série, em até 3 minutos.',
      create: 'Enviar vídeo',
    },
    lists: {
      label: 'Listas',
      emptyTitle: 'Nenhuma lista pública ainda',
      ownEmptyMessage: 'Torne uma lista pública e ela aparece aqui.',
      create: 'Ir para minhas listas',
    },
  },
  emptyMessage: 'O que esta pessoa publicar aparece aqui.',
  share: 'Compartilhar perfil',
  shareMessage: '%{name} (@%{handle}) no Platea',
  edit: {
    heading: 'Editar perfil',
    bio: 'Bio',
    bioPlaceholder: 'O que você adora assistir?',
    city: 'Cidade',
    cityHint: 'Opcional. Qualquer pessoa pode ver no seu perfil.',
    tooLong: 'Use até %{maxLength} caracteres.',
  },
  errors: {
    handle_taken: 'Esse usuário já está em uso. Tente outro.',
    avatar_not_found: 'Essa foto não está mais disponível. Escolha de novo.',
  },
};
