import type { dataExport as source } from '../en-US/dataExport';
import type { Translation } from '../Translation';

export const dataExport: Translation<typeof source> = {
  heading: 'Exporta tus datos',
  subtitle: 'Todo lo que tienes en Platea, en un solo ZIP.',
  visitorMessage:
    'Inicia sesión para descargar tus calificaciones, tus listas y todo lo que has escrito.',
  library: {
    title: 'Calificaciones y listas',
    description:
      'Con fechas, orden y notas, también en CSV para Letterboxd u otra cuenta de Platea.',
  },
  writing: {
    title: 'Lo que escribiste',
    description: 'Reseñas, artículos, borradores, publicaciones y comentarios.',
  },
  account: {
    title: 'Perfil y actividad',
    description: 'Seguidores, Me gusta, comunidades, trivias, bloqueos, reportes y configuración.',
  },
  media: {
    title: 'Incluir fotos y videos',
    description: 'Déjalos fuera para no superar los %{megabytes} MB que admite una importación.',
  },
  privacy: 'El ZIP incluye tu correo y tus listas privadas, así que compártelo con cuidado.',
  download: 'Descargar mis datos',
  preparing: 'Preparando tu ZIP. No cierres Platea.',
  failed: 'La descarga no terminó. Revisa tu conexión e inténtalo más tarde.',
};
