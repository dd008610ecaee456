import type { reports as source } from '../en-US/reports';
import type { Translation } from '../Translation';

export const reports: Translation<typeof source> = {
  action: 'Denunciar',
  title: 'Qual é o problema?',
  message: 'A moderação vai analisar. Seu nome não aparece para ninguém.',
  reasons: {
    spam: 'Spam',
    spoiler: 'Spoiler',
    abuse: 'Abuso',
    other: 'Outro motivo',
  },
  reasonDescriptions: {
    spam: 'Propaganda, golpe ou pirataria',
    spoiler: 'Revela a trama sem avisar',
    abuse: 'Assédio, ódio ou ameaças',
    other: 'Viola outra regra da comunidade',
  },
  submit: 'Enviar denúncia',
  offline: 'Você está sem conexão. Conecte-se para enviar a denúncia.',
  done: 'Denúncia enviada. Agradecemos o aviso.',
  errors: {
    own_target_reported: 'Você não pode denunciar algo seu.',
  },
};
