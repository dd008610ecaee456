import type { account as source } from '../en-US/account';
import type { Translation } from '../Translation';

export const account: Translation<typeof source> = {
  deletion: {
    action: 'Eliminar cuenta',
    subtitle: 'Es inmediato y no se puede deshacer.',
    visitorMessage: 'Inicia sesión en la cuenta que quieres eliminar.',
    export: {
      title: 'Llévate tu historial',
      message: 'Guarda tus calificaciones, listas y textos antes de que se borren.',
      action: 'Exportar mis datos',
    },
    removed: {
      title: 'Qué se elimina',
      profile: 'Tu perfil, tu correo, tus Me gusta y a quién sigues',
      history: 'Tus calificaciones, listas y puntajes de trivia',
      content: 'Tus reseñas, artículos, borradores, publicaciones, fotos y videos',
    },
    retained: {
      title: 'Qué se conserva',
      comments: 'Tus comentarios en publicaciones ajenas, como “usuario eliminado”',
      communities: 'Tus comunidades, que pasan al miembro más antiguo. Las vacías se eliminan.',
      titles: 'Los títulos que agregaste, sin vínculo contigo',
    },
    timing:
      'Lo eliminado desaparece de Platea al instante y se borra de nuestros servidores en un máximo de 30 días. Puedes volver a registrarte con el mismo correo.',
    confirmation: {
      title: '¿Eliminar tu cuenta para siempre?',
      message:
        'Se eliminará la cuenta de %{email} y se cerrará la sesión en todos los dispositivos. No podremos recuperarla.',
      action: 'Eliminar para siempre',
      cancel: 'Conservar mi cuenta',
    },
    done: 'Eliminamos tu cuenta.',
  },
};
