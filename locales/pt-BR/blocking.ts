import type { blocking as source } from '../en-US/blocking';
import type { Translation } from '../Translation';

export const blocking: Translation<typeof source> = {
  block: {
    action: 'Bloquear @%{handle}',
    title: 'Bloquear %{name}?',
    effects: {
      visibility: 'Você não verá o perfil nem as publicações dessa pessoa, e ela não verá os seus.',
      interaction: 'Vocês deixam de se seguir e não podem trocar comentários nem curtidas.',
      notification: 'Não vamos avisar. Você pode desbloquear nas Configurações.',
    },
    exceptions:
      'O que é público segue visível para visitantes, para a moderação e, em uma comunidade, para quem a administra.',
    confirm: 'Bloquear',
    done: 'Você bloqueou %{name}',
  },
  unblock: {
    action: 'Desbloquear',
    description: 'Desbloquear %{name}',
    done: 'Você desbloqueou %{name}',
  },
  list: {
    heading: 'Pessoas bloqueadas',
    subtitle: 'Só você vê esta lista. Desbloquear não faz vocês voltarem a se seguir.',
    emptyTitle: 'Você não bloqueou ninguém',
    emptyMessage: 'Para bloquear alguém, abra o menu do perfil ou de algo que a pessoa publicou.',
    visitorMessage: 'Entre para ver quem você bloqueou.',
  },
  errors: {
    cannot_block_self: 'Você não pode bloquear a própria conta.',
  },
};
