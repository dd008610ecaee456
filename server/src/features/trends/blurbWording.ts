import type { Locale } from '../../locales.ts';

/** Arguments are formatted numbers. Every count is at least 2, so no sentence needs a singular. */
interface BlurbWording {
  rise: (rankGain: string, ratingCount: string, average: string) => string;
  stillFirst: (ratingCount: string, average: string) => string;
  backInTopFive: string;
  mostReviewed: (count: string) => string;
  ratings: (count: string, average: string) => string;
  reviews: (count: string) => string;
  singleReview: string;
  watched: (count: string) => string;
  watchlist: (count: string) => string;
  customLists: (count: string) => string;
}

export const BLURB_WORDING: Record<Locale, BlurbWording> = {
  'en-US': {
    rise: (gain, count, average) =>
      `Up ${gain} spots, with ${count} new ratings averaging ${average}.`,
    stillFirst: (count, average) => `Still on top, with ${count} new ratings averaging ${average}.`,
    backInTopFive: 'Back in the top five.',
    mostReviewed: (count) => `The most reviewed title on the chart, with ${count} new reviews.`,
    ratings: (count, average) => `${count} new ratings, averaging ${average}.`,
    reviews: (count) => `Reviewed by ${count} members this week.`,
    singleReview: 'Picked up a new review this week.',
    watched: (count) => `Watched by ${count} members this week.`,
    watchlist: (count) => `Added to Want to Watch ${count} times this week.`,
    customLists: (count) => `${count} members added it to their lists.`,
  },
  'es-419': {
    rise: (gain, count, average) =>
      `Sube ${gain} puestos, con ${count} calificaciones nuevas y un promedio de ${average}.`,
    stillFirst: (count, average) =>
      `Sigue en la cima, con ${count} calificaciones nuevas y un promedio de ${average}.`,
    backInTopFive: 'Vuelve al top 5.',
    mostReviewed: (count) => `El título más reseñado del ranking, con ${count} reseñas nuevas.`,
    ratings: (count, average) => `${count} calificaciones nuevas, con un promedio de ${average}.`,
    reviews: (count) => `Recibió ${count} reseñas esta semana.`,
    singleReview: 'Recibió una reseña esta semana.',
    watched: (count) => `${count} personas la vieron esta semana.`,
    watchlist: (count) => `Se agregó a Quiero ver ${count} veces esta semana.`,
    customLists: (count) => `${count} personas la agregaron a sus listas.`,
  },
  'pt-BR': {
    rise: (gain, count, average) =>
      `Subiu ${gain} posições, com ${count} novas avaliações e média ${average}.`,
    stillFirst: (count, average) =>
      `Segue no topo, com ${count} novas avaliações e média ${average}.`,
    backInTopFive: 'De volta ao top 5.',
    mostReviewed: (count) => `O título mais resenhado do ranking, com ${count} novas resenhas.`,
    ratings: (count, average) => `${count} novas avaliações, com média ${average}.`,
    reviews: (count) => `Ganhou ${count} resenhas nesta semana.`,
    singleReview: 'Ganhou uma resenha nesta semana.',
    watched: (count) => `${count} pessoas assistiram nesta semana.`,
    watchlist: (count) => `Entrou no Quero ver de ${count} pessoas nesta semana.`,
    customLists: (count) => `Entrou nas listas de ${count} pessoas.`,
  },
};
