import type { legal as source } from '../en-US/legal';
import type { Translation } from '../Translation';

export const legal: Translation<typeof source> = {
  revised: 'Versión del %{date}',
  consent:
    'Al crear una cuenta aceptas los términos y las normas de la comunidad. El aviso de privacidad explica cómo usamos tus datos.',
  contact: {
    title: 'Contáctanos',
    message:
      'Para dudas, apelaciones, reclamos de derechos de autor y solicitudes sobre tus datos.',
    action: 'Escribir un correo',
    noMailApp: 'No pudimos abrir una app de correo. Copia la dirección.',
  },
  guidelines: {
    title: 'Normas de la comunidad',
    shortTitle: 'Normas',
    summary: 'Critica la película todo lo que quieras. Trata bien a quienes la ven contigo.',
    sections: {
      respect: {
        title: 'Discute sobre la obra',
        body: 'No acoses, amenaces ni humilles a nadie, ni ataques a las personas por ser quienes son. No compartas datos privados de alguien ni te hagas pasar por otra persona.',
      },
      spoilers: {
        title: 'Marca tus spoilers',
        body: 'Activa el aviso de spoiler en una reseña y marca los spoilers en un artículo. En cualquier otro lugar, avisa antes o guárdate el giro.',
      },
      ownership: {
        title: 'Comparte lo que es tuyo',
        body: 'Publica solo textos, imágenes y videos que hayas creado o tengas derecho a usar. Nada de copias piratas ni enlaces a ellas.',
      },
      safety: {
        title: 'Cuida este espacio',
        body: 'Nada de pornografía, violencia real explícita, incitación a la violencia o a las autolesiones, ni nada ilegal. Jamás toleramos contenido que sexualice o ponga en peligro a menores.',
      },
      spam: {
        title: 'Sin spam',
        body: 'Nada de publicidad no solicitada ni estafas, ni cuentas extra para influir en calificaciones, clasificaciones o reportes.',
      },
      reporting: {
        title: 'Reporta y bloquea',
        body: 'Usa el menú de una publicación o un perfil para reportar o bloquear. Ni quien publicó ni el equipo de moderación ven quién reportó.\nSi cinco miembros reportan una reseña, un artículo, un video, una publicación o un comentario, se oculta hasta que lo revisemos. Quien lo publicó sigue viéndolo, con un aviso.\nEl equipo de moderación puede ocultar contenido y suspender cuentas. Si crees que nos equivocamos, escríbenos.',
      },
    },
  },
  terms: {
    title: 'Términos de uso',
    shortTitle: 'Términos',
    summary: 'Platea es gratis, lo que creas sigue siendo tuyo y puedes irte cuando quieras.',
    sections: {
      account: {
        title: 'Tu cuenta',
        body: 'Debes tener al menos 13 años, o más si lo exige la ley de donde vives. Quien pueda leer tu correo puede entrar a tu cuenta, así que protégelo. Eres responsable de lo que publique tu cuenta.',
      },
      content: {
        title: 'Tu contenido',
        body: 'Conservas los derechos de lo que creas. Nos permites guardarlo, cambiar su tamaño o formato y mostrar lo que publiques en la app y en los enlaces compartidos.\nEse permiso termina cuando eliminas el contenido o tu cuenta. Los comentarios que no hayas eliminado quedan sin tu nombre, y los títulos que agregaste siguen en el catálogo.',
      },
      rules: {
        title: 'Las reglas',
        body: 'Respeta las normas de la comunidad y la ley. No interfieras con el servicio ni entres en cuentas ajenas. Podemos ocultar contenido o suspender una cuenta que incumpla estas reglas, y puedes apelar por correo.',
      },
      service: {
        title: 'Qué esperar',
        body: 'Ofrecemos Platea tal como está. Puede cambiar, interrumpirse o cerrar. Los datos de los títulos, las funciones y la programación de TV pueden tener errores: confirma antes de salir.\nHasta donde la ley lo permita, no respondemos por pérdidas derivadas del uso de Platea. Esto no afecta tus derechos de consumidor.',
      },
      leaving: {
        title: 'Salida y cambios',
        body: 'Puedes exportar tus datos o eliminar tu cuenta en Configuración. Cuando estos términos cambien, cambiará la fecha de arriba.',
      },
    },
  },
  privacy: {
    title: 'Aviso de privacidad',
    shortTitle: 'Privacidad',
    summary:
      'Guardamos lo que Platea necesita para funcionar. No hay anuncios ni rastreadores, y no vendemos tus datos.',
    sections: {
      stored: {
        title: 'Qué guardamos',
        body: 'Tu correo, idioma, perfil y configuración. Tus calificaciones, listas, borradores, archivos subidos y todo lo que publicas. A quién sigues y tus Me gusta, bloqueos, comunidades, reportes, notificaciones, respuestas de trivia e historial importado.\nLos usamos para mantener tu cuenta, sugerir títulos y personas, y calcular promedios y tendencias. Quitamos la ubicación y otros metadatos de fotos y videos antes de que alguien los vea. Un archivo de importación se borra cuando empieza a importarse o, si no, a los 30 días.',
      },
      visibility: {
        title: 'Quién lo ve',
        body: 'Cualquiera puede ver tu perfil, a quién sigues, tus comunidades, tus mejores puntajes de trivia y lo que publicas. Quien recibe tu Me gusta lo ve. Tus calificaciones solo aparecen en tus reseñas, y en Vistos si haces pública esa lista.\nOtros miembros nunca ven tu correo, tus borradores ni tus bloqueos. El equipo de moderación puede leer lo que fue reportado, aunque después lo hagas privado.',
      },
      location: {
        title: 'Ubicación',
        body: 'Si lo permites, la app envía tu posición aproximada para buscar cines y programación de TV. Tu teléfono recuerda la última y nuestro servidor no guarda ninguna. También puedes escribir una ciudad.',
      },
      contacts: {
        title: 'Contactos',
        body: 'Si lo permites, tu teléfono convierte los correos y números de tus contactos en hashes, una especie de huella. Los comparamos y no guardamos ninguno.\nSolo pueden encontrarte así si lo activas. En ese caso guardamos un hash de tu correo, y de tu número si lo agregas, hasta que lo desactives.',
      },
      technical: {
        title: 'Sesiones y dispositivos',
        body: 'Una sesión termina tras 90 días sin uso. Para limitar abusos, guardamos hashes del correo y de la dirección IP que piden un código, por unos dos días como máximo. Los registros de solicitudes no incluyen correos, direcciones IP ni posiciones.\nTu teléfono guarda una copia de lo que abriste, para usarla sin conexión. Al cerrar sesión se borran de él los datos de tu cuenta.',
      },
      providers: {
        title: 'Quién más los trata',
        body: 'Nuestros proveedores de alojamiento y correo guardan los datos y entregan tus códigos. Si activas las notificaciones push, guardamos un identificador del dispositivo y Apple o Google las entregan. También proveen los mapas.',
      },
      choices: {
        title: 'Exportar y eliminar',
        body: 'En Configuración puedes corregir tu perfil, exportar tus datos o eliminar tu cuenta. Al eliminarla, tu perfil y tu contenido se ocultan al instante y se borran en un máximo de 30 días.\nTus comentarios quedan como “usuario eliminado”. También quedan los títulos que agregaste y las decisiones de moderación, sin vínculo contigo.',
      },
    },
  },
};
