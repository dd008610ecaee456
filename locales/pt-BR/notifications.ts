import type { notifications as source } from '../en-US/notifications';
import type { Translation } from '../Translation';

export const notifications: Translation<typeof source> = {
  heading: 'Notificações',
  bell: {
    zero: 'Notificações',
    one: 'Notificações, 1 não lida',
    other: 'Notificações, %{count} não lidas',
  },
  new: 'Novas',
  earlier: 'Anteriores',
  unread: 'Não lida',
  emptyTitle: 'Tudo calmo por aqui',
  emptyMessage: 'Curtidas, comentários e novos seguidores vão aparecer aqui.',
  emptyAction: 'Buscar algo para resenhar',
  visitorTitle: 'Não perca nenhuma resposta',
  visitorMessage: 'Entre para ver quem curte suas resenhas, quem responde e quem segue você.',
  push: {
    undetermined: 'Saiba das respostas mesmo com o Platea fechado.',
    granted: 'As notificações push estão permitidas neste celular.',
    denied: 'As notificações push estão desativadas. Sua atividade continua aparecendo no Platea.',
    unsupported: 'Esta versão do app não recebe notificações push.',
    enable: 'Ativar',
    openSettings: 'Configurar',
  },
  settings: {
    heading: 'Configurações de notificações',
    activity: 'Atividade',
    hint: 'Vale para o app e para as notificações push.',
    like: { label: 'Curtidas', description: 'Em tudo o que você publica' },
    comment: {
      label: 'Comentários',
      description: 'Em suas resenhas, artigos, vídeos e publicações',
    },
    reply: { label: 'Respostas', description: 'Quando alguém responde ao seu comentário' },
    follow: { label: 'Novos seguidores', description: 'Quando alguém começa a seguir você' },
    communityPost: { label: 'Comunidades', description: 'Novas publicações nas suas comunidades' },
  },
  like: {
    review: {
      zero: '%{actor} curtiu sua resenha',
      one: '%{actor} e %{previousActor} curtiram sua resenha',
      other: '%{actor} e mais %{count} pessoas curtiram sua resenha',
    },
    article: {
      zero: '%{actor} curtiu seu artigo',
      one: '%{actor} e %{previousActor} curtiram seu artigo',
      other: '%{actor} e mais %{count} pessoas curtiram seu artigo',
    },
    video: {
      zero: '%{actor} curtiu seu vídeo',
      one: '%{actor} e %{previousActor} curtiram seu vídeo',
      other: '%{actor} e mais %{count} pessoas curtiram seu vídeo',
    },
    list: {
      zero: '%{actor} curtiu sua lista',
      one: '%{actor} e %{previousActor} curtiram sua lista',
      other: '%{actor} e mais %{count} pessoas curtiram sua lista',
    },
    post: {
      zero: '%{actor} curtiu sua publicação',
      one: '%{actor} e %{previousActor} curtiram sua publicação',
      other: '%{actor} e mais %{count} pessoas curtiram sua publicação',
    },
    comment: {
      zero: '%{actor} curtiu seu comentário',
      one: '%{actor} e %{previousActor} curtiram seu comentário',
      other: '%{actor} e mais %{count} pessoas curtiram seu comentário',
    },
  },
  comment: {
    review: {
      zero: '%{actor} comentou em sua resenha',
      one: '%{actor} e %{previousActor} comentaram em sua resenha',
      other: '%{actor} e mais %{count} pessoas comentaram em sua resenha',
    },
    article: {
      zero: '%{actor} comentou em seu artigo',
      one: '%{actor} e %{previousActor} comentaram em seu artigo',
      other: '%{actor} e mais %{count} pessoas comentaram em seu artigo',
    },
    video: {
      zero: '%{actor} comentou em seu vídeo',
      one: '%{actor} e %{previousActor} comentaram em seu vídeo',
      other: '%{actor} e mais %{count} pessoas comentaram em seu vídeo',
    },
    post: {
      zero: '%{actor} comentou em sua publicação',
      one: '%{actor} e %{previousActor} comentaram em sua publicação',
      other: '%{actor} e mais %{count} pessoas comentaram em sua publicação',
    },
  },
  reply: {
    zero: '%{actor} respondeu ao seu comentário',
    one: '%{actor} e %{previousActor} responderam ao seu comentário',
    other: '%{actor} e mais %{count} pessoas responderam ao seu comentário',
  },
  follow: {
    zero: '%{actor} começou a seguir você',
    one: '%{actor} e %{previousActor} começaram a seguir você',
    other: '%{actor} e mais %{count} pessoas começaram a seguir você',
  },
  communityPost: {
    zero: '%{actor} publicou na sua comunidade',
    one: '%{actor} e %{previousActor} publicaram na sua comunidade',
    other: '%{actor} e mais %{count} pessoas publicaram na sua comunidade',
  },
};
