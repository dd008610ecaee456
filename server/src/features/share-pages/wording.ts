import type { Locale } from '../../locales.ts';

const ENGLISH = {
  tagline: 'Everything you’ve watched, and people to talk about it with.',
  openInApp: 'Open in Platea',
  seeMoreInApp: 'See the rest in the app.',
  revealSpoiler: 'Spoilers · Tap to read',
  hasSpoilers: 'This review has spoilers.',
  unavailableHeading: 'This isn’t available',
  unavailableText: 'It may have been deleted or made private.',
  movie: 'Movie',
  show: 'Show',
  review: 'Review',
  list: 'List',
  watched: 'Watched',
  want: 'Want to Watch',
  news: 'News',
  opinion: 'Opinion',
  video: 'Video',
  profile: 'Profile',
  community: 'Community',
  counts: {
    titles: { zero: 'No titles', one: '1 title', other: '%{count} titles' },
    followers: { zero: 'No followers', one: '1 follower', other: '%{count} followers' },
    members: { zero: 'No members', one: '1 member', other: '%{count} members' },
  },
};

export const WORDING: Record<Locale, typeof ENGLISH> = {
  'en-US': ENGLISH,
  'es-419': {
    tagline: 'Todo lo que has visto, y con quién comentarlo.',
    openInApp: 'Abrir en Platea',
    seeMoreInApp: 'Mira el resto en la app.',
    revealSpoiler: 'Spoilers · Toca para leer',
    hasSpoilers: 'Esta reseña tiene spoilers.',
    unavailableHeading: 'Esto no está disponible',
    unavailableText: 'Puede que se haya eliminado o que ahora sea privado.',
    movie: 'Película',
    show: 'Serie',
    review: 'Reseña',
    list: 'Lista',
    watched: 'Vistos',
    want: 'Quiero ver',
    news: 'Noticia',
    opinion: 'Opinión',
    video: 'Video',
    profile: 'Perfil',
    community: 'Comunidad',
    counts: {
      titles: { zero: 'Ningún título', one: '1 título', other: '%{count} títulos' },
      followers: { zero: 'Sin seguidores', one: '1 seguidor', other: '%{count} seguidores' },
      members: { zero: 'Sin miembros', one: '1 miembro', other: '%{count} miembros' },
    },
  },
  'pt-BR': {
    tagline: 'Tudo o que você viu, e com quem conversar sobre isso.',
    openInApp: 'Abrir no Platea',
    seeMoreInApp: 'Veja o restante no app.',
    revealSpoiler: 'Spoilers · Toque para ler',
    hasSpoilers: 'Esta resenha tem spoilers.',
    unavailableHeading: 'Isto não está disponível',
    unavailableText: 'O conteúdo pode ter sido excluído ou ficado privado.',
    movie: 'Filme',
    show: 'Série',
    review: 'Resenha',
    list: 'Lista',
    watched: 'Já vi',
    want: 'Quero ver',
    news: 'Notícia',
    opinion: 'Opinião',
    video: 'Vídeo',
    profile: 'Perfil',
    community: 'Comunidade',
    counts: {
      titles: { zero: 'Nenhum título', one: '1 título', other: '%{count} títulos' },
      followers: { zero: 'Sem seguidores', one: '1 seguidor', other: '%{count} seguidores' },
      members: { zero: 'Sem membros', one: '1 membro', other: '%{count} membros' },
    },
  },
};

export function formatCount(
  locale: Locale,
  noun: keyof typeof ENGLISH.counts,
  count: number,
): string {
  const { zero, one, other } = WORDING[locale].counts[noun];
  if (count === 0) return zero;
  return count === 1 ? one : other.replace('%{count}', count.toLocaleString(locale));
}

export function formatScore(locale: Locale, score: number | null): string {
  return score === null
    ? ''
    : `★\u00A0${score.toLocaleString(locale, { minimumFractionDigits: 1 })}`;
}
