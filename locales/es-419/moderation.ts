import type { moderation as source } from '../en-US/moderation';
import type { Translation } from '../Translation';

export const moderation: Translation<typeof source> = {
  heading: 'Moderación',
  settingsSection: 'Equipo',
  settingsDescription: 'Reportes, títulos agregados y suspensiones',
  staffOnly: {
    title: 'Solo para moderación',
    message: 'Para revisar reportes necesitas una cuenta del equipo de Platea.',
  },
  cases: {
    tab: 'Casos',
    emptyTitle: 'Todo en orden',
    emptyMessage: 'Lo que reporten los miembros aparecerá aquí.',
    reportCount: {
      zero: 'Sin reportes',
      one: '%{count} reporte',
      other: '%{count} reportes',
    },
    hide: 'Ocultar',
    dismiss: 'Descartar',
    markedSpoiler: 'Tiene aviso de spoiler',
    image: 'Imagen reportada',
    openThread: 'Abrir la conversación',
    autoHiddenNotice:
      'Ya se ocultó por los reportes. Ocultar lo deja así y Descartar lo vuelve a mostrar.',
    hiddenNotice: 'Caso resuelto: los demás miembros no pueden verlo.',
    visibleNotice: 'Caso resuelto: sigue visible.',
  },
  titles: {
    tab: 'Títulos',
    emptyTitle: 'No hay títulos por revisar',
    emptyMessage: 'Las películas y series que agreguen los miembros aparecerán aquí.',
    submitterCount: {
      zero: 'Agregado por una cuenta eliminada',
      one: 'Agregado por %{count} miembro',
      other: 'Agregado por %{count} miembros',
    },
    approve: 'Aprobar',
  },
  merge: {
    action: 'Combinar',
    heading: '¿Qué título es este?',
    candidates: 'Posibles coincidencias',
    noMatches: 'No hay nada parecido en el catálogo. Prueba buscar con otro nombre.',
    title: '¿Combinar con %{target}?',
    message:
      '“%{source}” desaparece, y sus calificaciones, reseñas y lugares en listas pasan al otro título. No se puede deshacer.',
  },
  suspensions: {
    tab: 'Cuentas',
    emptyTitle: 'No hay cuentas suspendidas',
    emptyMessage: 'Puedes suspender una cuenta desde un reporte o desde su perfil.',
  },
  suspension: {
    action: 'Suspender cuenta',
    title: '¿Suspender esta cuenta?',
    message:
      'Se cerrarán todas sus sesiones y no podrá volver a entrar. Su perfil y todo lo que publicó quedarán ocultos hasta que se reactive la cuenta.',
    confirm: 'Suspender',
    lift: 'Reactivar',
  },
  decisions: {
    tab: 'Historial',
    emptyTitle: 'Aún no hay decisiones',
    emptyMessage: 'Aquí aparece cada decisión, con quién la tomó y cuándo.',
    mergedTitles: '“%{source}” ahora es “%{target}”',
    deletedTarget: 'Ya no existe',
    undoneBy: 'Decisión revertida por %{name}',
  },
  outcomes: {
    autoHide: 'Ocultado automáticamente',
    hide: 'Contenido oculto',
    dismiss: 'Reportes descartados',
    suspend: 'Cuenta suspendida',
    approveTitle: 'Título aprobado',
    mergeTitle: 'Títulos combinados',
  },
  undone: 'Decisión revertida',
  errors: {
    already_decided: 'Alguien del equipo ya resolvió esto.',
    decision_not_undoable: 'Esta decisión ya no se puede deshacer.',
    staff_not_suspendable: 'Las cuentas del equipo no se pueden suspender.',
  },
};
