import type { blocking as source } from '../en-US/blocking';
import type { Translation } from '../Translation';

export const blocking: Translation<typeof source> = {
  block: {
    action: 'Bloquear a @%{handle}',
    title: '¿Bloquear a %{name}?',
    effects: {
      visibility: 'No verás su perfil ni lo que publique, y esa persona tampoco verá lo tuyo.',
      interaction: 'Dejarán de seguirse y no podrán comentarse ni darse Me gusta.',
      notification: 'No le avisaremos. Puedes quitar el bloqueo en Configuración.',
    },
    exceptions:
      'Lo público sigue visible para quien no inició sesión, para el equipo de moderación y, dentro de una comunidad, para su admin.',
    confirm: 'Bloquear',
    done: 'Bloqueaste a %{name}',
  },
  unblock: {
    action: 'Desbloquear',
    description: 'Desbloquear a %{name}',
    done: 'Desbloqueaste a %{name}',
  },
  list: {
    heading: 'Personas bloqueadas',
    subtitle: 'Solo tú ves esta lista. Desbloquear no hace que vuelvan a seguirse.',
    emptyTitle: 'No has bloqueado a nadie',
    emptyMessage:
      'Para bloquear a alguien, abre el menú de su perfil o de algo que haya publicado.',
    visitorMessage: 'Inicia sesión para ver a quién bloqueaste.',
  },
  errors: {
    cannot_block_self: 'No puedes bloquear tu propia cuenta.',
  },
};
