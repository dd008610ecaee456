import type { Locale } from '../../locales.ts';
import type { ContentType } from '../contents/schemas.ts';
import type { Notification, NotificationType } from './schemas.ts';

interface PushWording {
  /** Each content type with its possessive, which agrees with the noun's gender. */
  ownContent: Record<ContentType, string>;
  headlines: Record<NotificationType, (actorName: string, ownContent: string) => string>;
}

const WORDING: Record<Locale, PushWording> = {
  'en-US': {
    ownContent: {
      review: 'your review',
      article: 'your article',
      video: 'your video',
      list: 'your list',
      post: 'your post',
      comment: 'your comment',
    },
    headlines: {
      like: (name, content) => `${name} liked ${content}`,
      comment: (name, content) => `${name} commented on ${content}`,
      reply: (name) => `${name} replied to your comment`,
      follow: (name) => `${name} started following you`,
      communityPost: (name) => `${name} posted in your community`,
    },
  },
  'es-419': {
    ownContent: {
      review: 'tu reseña',
      article: 'tu artículo',
      video: 'tu video',
      list: 'tu lista',
      post: 'tu publicación',
      comment: 'tu comentario',
    },
    headlines: {
      like: (name, content) => `A ${name} le gustó ${content}`,
      comment: (name, content) => `${name} comentó ${content}`,
      reply: (name) => `${name} respondió a tu comentario`,
      follow: (name) => `${name} comenzó a seguirte`,
      communityPost: (name) => `${name} publicó en tu comunidad`,
    },
  },
  'pt-BR': {
    ownContent: {
      review: 'sua resenha',
      article: 'seu artigo',
      video: 'seu vídeo',
      list: 'sua lista',
      post: 'sua publicação',
      comment: 'seu comentário',
    },
    headlines: {
      like: (name, content) => `${name} curtiu ${content}`,
      comment: (name, content) => `${name} comentou em ${content}`,
      reply: (name) => `${name} respondeu ao seu comentário`,
      follow: (name) => `${name} começou a seguir você`,
      communityPost: (name) => `${name} publicou na sua comunidade`,
    },
  },
};

/** Words the latest event of `notification`. */
export function getPushText(
  notification: Notification,
  locale: Locale,
): { title: string; body: string } {
  const { type, actor, contentType, excerpt, subjectName } = notification;
  const { ownContent, headlines } = WORDING[locale];
  return {
    title: headlines[type](actor.displayName, contentType ? ownContent[contentType] : ''),
    body: excerpt ?? subjectName ?? `@${actor.handle}`,
  };
}
