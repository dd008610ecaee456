import type { reports as source } from '../en-US/reports';
import type { Translation } from '../Translation';

export const reports: Translation<typeof source> = {
  action: 'Reportar',
  title: '¿Cuál es el problema?',
  message: 'El equipo de moderación lo revisará. Nadie verá tu nombre.',
  reasons: {
    spam: 'Spam',
    spoiler: 'Spoiler',
    abuse: 'Abuso',
    other: 'Otro motivo',
  },
  reasonDescriptions: {
    spam: 'Publicidad, estafas o piratería',
    spoiler: 'Revela la trama sin avisar',
    abuse: 'Acoso, odio o amenazas',
    other: 'Incumple otra norma de la comunidad',
  },
  submit: 'Enviar reporte',
  offline: 'No tienes conexión. Conéctate para enviar el reporte.',
  done: 'Reporte enviado. Gracias por avisarnos.',
  errors: {
    own_target_reported: 'No puedes reportar algo tuyo.',
  },
};
