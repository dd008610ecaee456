import type { sync as source } from '../en-US/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof source> = {
  heading: 'Cambios sin sincronizar',
  failedCount: {
    zero: 'Se guardaron todos los cambios',
    one: 'No se guardó %{count} cambio',
    other: 'No se guardaron %{count} cambios',
  },
  hiddenCount: {
    zero: 'No hay más cambios',
    one: 'Y %{count} cambio más',
    other: 'Y %{count} cambios más',
  },
  pendingHint: 'Los cambios quedan en este teléfono y se sincronizan solos cuando tienes conexión.',
  syncedHeading: 'Todo está sincronizado',
  syncedMessage: 'Todos tus cambios están guardados en tu cuenta.',
  unknownEdit: 'Cambio',
  details: 'Detalles',
  retry: 'Reintentar',
  discard: 'Descartar',
  typedTextHint: 'Tu texto sigue aquí. Mantenlo presionado para copiarlo.',
  discardTypedText: 'Eliminar el texto',
  keepTypedText: 'Conservarlo',
  saveFailed: 'No se guardó el cambio. Libera espacio en tu teléfono e inténtalo de nuevo.',
  errors: {
    network_error: 'Estás sin conexión. Revisa tu red e inténtalo de nuevo.',
    request_timeout: 'Tardó demasiado. Revisa tu conexión e inténtalo de nuevo.',
    unknown_error: 'Algo salió mal. Inténtalo de nuevo.',
    internal_error: 'Algo falló de nuestro lado. Inténtalo de\u00a0nuevo.',
    service_unavailable: 'Platea no está disponible ahora. Inténtalo en unos minutos.',
    invalid_request: 'Algunos datos no son válidos.',
    unauthenticated: 'Inicia sesión para continuar.',
    forbidden: 'No tienes permiso para hacer eso.',
    not_found: 'Esto ya no está disponible.',
    content_deleted: 'Esto se eliminó.',
    payload_too_large: 'Es demasiado grande para enviarlo.',
    rate_limited: 'Demasiados intentos. Espera un poco e inténtalo de nuevo.',
    retry_limit_reached: 'Platea no pudo guardarlo después de varios intentos.',
    edit_superseded: 'Un cambio más reciente de otro dispositivo reemplazó este.',
  },
};
