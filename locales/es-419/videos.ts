import type { videos as source } from '../en-US/videos';
import type { Translation } from '../Translation';

export const videos: Translation<typeof source> = {
  heading: 'Videos',
  byAuthor: 'Video de %{name}',
  shareMessage: 'Mira este video de %{name} en Platea',
  megabytes: '%{value} MB',
  composer: {
    heading: 'Nuevo video',
    caption: 'Descripción',
    captionPlaceholder: '¿De qué trata este video?',
    captionTooLong: 'Usa hasta %{maxLength} caracteres.',
    submit: 'Subir video',
    visitorTitle: 'Dilo frente a la cámara',
    visitorMessage: 'Inicia sesión para compartir tus videos sobre películas y series.',
  },
  clip: {
    prompt: 'Comparte tu opinión',
    limits: 'Hasta %{maxMinutes} minutos y %{maxSize}',
    pick: 'Elegir de la galería',
    record: 'Grabar',
    recordHint: 'Para grabar se usan tu cámara y tu micrófono.',
    remove: 'Quitar video',
    previewFailed:
      'No hay vista previa de este video en tu teléfono. Aun así, puedes intentar subirlo.',
    tooLong:
      'Este video dura %{duration}. El límite es de %{maxMinutes} minutos: recórtalo o elige otro.',
    tooLarge: 'Este video pesa %{size}. El límite es de %{maxSize}: recórtalo o elige otro.',
    cameraDenied:
      'Platea no puede usar tu cámara. Permítelo en Configuración o elige un video de tu galería.',
    openSettings: 'Abrir Configuración',
  },
  upload: {
    uploading: 'Subiendo video',
    reconnecting: 'Esperando conexión',
    progress: '%{sentSize} de %{totalSize}',
    cancel: 'Cancelar la subida',
  },
  statuses: {
    uploading: 'Subida sin terminar',
    processing: 'Procesando tu video',
    failed: 'No se pudo procesar',
  },
  unfinishedMessage:
    'Puedes seguir desde donde se detuvo. Las subidas sin terminar se eliminan a las 24 horas.',
  processingMessage: 'Se publicará en cuanto esté listo. Puedes salir de esta pantalla.',
  failureReasons: {
    unreadable: 'El archivo está dañado o tiene un formato que no podemos leer.',
    too_long: 'Este video supera el límite de %{maxMinutes} minutos.',
    server_error: 'Algo falló de nuestro lado.',
  },
  privateNotice: 'Solo tú puedes ver esto.',
  resume: 'Reanudar la subida',
  replace: 'Elegir otro video',
  deletion: {
    action: 'Eliminar video',
    title: '¿Eliminar este video?',
    message: 'También se eliminarán sus Me gusta y comentarios. No se puede deshacer.',
    done: 'Video eliminado',
  },
  errors: {
    video_too_long: 'Este video es demasiado largo. Recórtalo o elige otro.',
    video_too_large: 'Este video pesa demasiado. Recórtalo o elige otro.',
    video_file_unavailable: 'No se puede abrir este video en tu teléfono. Vuelve a elegirlo.',
  },
};
