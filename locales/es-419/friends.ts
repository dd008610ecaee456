import type { friends as source } from '../en-US/friends';
import type { Translation } from '../Translation';

export const friends: Translation<typeof source> = {
  heading: 'Buscar amigos',
  visitorMessage: 'Inicia sesión para seguir a tus amistades y saber qué están viendo.',
  contacts: {
    check: 'Buscar en mis contactos',
    recheck: 'Actualizar',
    openSettings: 'Abrir configuración',
    matches: 'Quizá los conozcas',
    matchesHint: 'Según tus contactos',
    idle: {
      title: 'Mira quién ya está aquí',
      message:
        'Platea compara versiones codificadas de los correos y números de tus contactos, y no guarda ninguna.',
    },
    denied: {
      title: 'Sin acceso a tus contactos',
      message:
        'Platea necesita tus contactos para buscar a tus amistades, y nunca los guarda. Permite el acceso en la configuración del teléfono o envía una invitación.',
    },
    complete: {
      title: 'Aún no hay coincidencias',
      message:
        'Aquí solo aparece quien eligió dejarse encontrar. Envía una invitación a tus amistades.',
    },
    limited: {
      title: 'Es todo por hoy',
      message: 'Llegaste al límite diario, así que faltaron contactos por revisar.',
    },
  },
  discovery: {
    label: 'Permitir que me encuentren',
    description:
      'Quienes tengan tu correo o número en sus contactos verán tu perfil como sugerencia.',
  },
  phone: {
    heading: 'Tu número',
    label: 'Número de celular',
    added: 'Agregado',
    optional: 'Opcional',
    explanation:
      'Quienes guardaron tu número podrán encontrarte. Platea solo conserva una versión codificada y nunca lo muestra.',
    hint: 'Incluye el código de país, como +52.',
    invalid: 'Escribe el número completo con su código de país.',
    remove: 'Quitar mi número',
  },
  invite: {
    label: 'Invitar amigos',
    description: 'Envía un enlace a tu perfil.',
    share: 'Compartir invitación',
    message: 'Únete a Platea para calificar películas y series conmigo. Soy @%{handle}.',
  },
};
