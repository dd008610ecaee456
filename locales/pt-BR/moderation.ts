import type { moderation as source } from '../en-US/moderation';
import type { Translation } from '../Translation';

export const moderation: Translation<typeof source> = {
  heading: 'Moderação',
  settingsSection: 'Equipe',
  settingsDescription: 'Denúncias, títulos adicionados e suspensões',
  staffOnly: {
    title: 'Só para a moderação',
    message: 'Para analisar denúncias, é preciso ter uma conta da equipe do Platea.',
  },
  cases: {
    tab: 'Fila',
    emptyTitle: 'Tudo em dia',
    emptyMessage: 'O que os membros denunciarem aparece aqui.',
    reportCount: {
      zero: 'Nenhuma denúncia',
      one: '%{count} denúncia',
      other: '%{count} denúncias',
    },
    hide: 'Ocultar',
    dismiss: 'Descartar',
    markedSpoiler: 'Tem aviso de spoiler',
    image: 'Imagem denunciada',
    openThread: 'Abrir a conversa',
    autoHiddenNotice:
      'As denúncias já ocultaram este conteúdo. Ocultar o mantém assim, e Descartar o traz de volta.',
    hiddenNotice: 'Caso resolvido: os outros membros não veem isto.',
    visibleNotice: 'Caso resolvido: continua visível.',
  },
  titles: {
    tab: 'Títulos',
    emptyTitle: 'Nenhum título para conferir',
    emptyMessage: 'Os filmes e séries que os membros adicionarem aparecem aqui.',
    submitterCount: {
      zero: 'Adicionado por uma conta excluída',
      one: 'Adicionado por %{count} membro',
      other: 'Adicionado por %{count} membros',
    },
    approve: 'Aprovar',
  },
  merge: {
    action: 'Mesclar',
    heading: 'Que título é este?',
    candidates: 'Títulos parecidos',
    noMatches: 'Não há nada parecido no catálogo. Tente buscar por outro nome.',
    title: 'Mesclar com %{target}?',
    message:
      '“%{source}” deixa de existir, e suas avaliações, resenhas e itens de listas passam para o outro título. Não é possível desfazer.',
  },
  suspensions: {
    tab: 'Contas',
    emptyTitle: 'Nenhuma conta suspensa',
    emptyMessage: 'Você pode suspender uma conta a partir de uma denúncia ou do perfil dela.',
  },
  suspension: {
    action: 'Suspender conta',
    title: 'Suspender esta conta?',
    message:
      'A pessoa sai de todos os aparelhos e não consegue mais entrar. O perfil e tudo o que ela publicou ficam ocultos até a conta ser reativada.',
    confirm: 'Suspender',
    lift: 'Reativar',
  },
  decisions: {
    tab: 'Histórico',
    emptyTitle: 'Ainda não há decisões',
    emptyMessage: 'Cada decisão aparece aqui, com quem a tomou e quando.',
    mergedTitles: '“%{source}” agora é “%{target}”',
    deletedTarget: 'Não existe mais',
    undoneBy: 'Decisão desfeita por %{name}',
  },
  outcomes: {
    autoHide: 'Ocultado automaticamente',
    hide: 'Conteúdo ocultado',
    dismiss: 'Denúncias descartadas',
    suspend: 'Conta suspensa',
    approveTitle: 'Título aprovado',
    mergeTitle: 'Títulos mesclados',
  },
  undone: 'Decisão desfeita',
  errors: {
    already_decided: 'Alguém da equipe já resolveu isso.',
    decision_not_undoable: 'Não é mais possível desfazer esta decisão.',
    staff_not_suspendable: 'Não é possível suspender contas da equipe.',
  },
};
