import type { sync as source } from '../en-US/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof source> = {
  heading: 'Alterações não sincronizadas',
  failedCount: {
    zero: 'Todas as alterações foram salvas',
    one: '%{count} alteração não foi salva',
    other: '%{count} alterações não foram salvas',
  },
  hiddenCount: {
    zero: 'Nenhuma outra alteração',
    one: 'E mais %{count} alteração',
    other: 'E mais %{count} alterações',
  },
  pendingHint: 'As alterações ficam neste celular e sincronizam sozinhas quando há conexão.',
  syncedHeading: 'Tudo sincronizado',
  syncedMessage: 'Todas as suas alterações estão salvas na sua conta.',
  unknownEdit: 'Alteração',
  details: 'Detalhes',
  retry: 'Tentar de novo',
  discard: 'Descartar',
  typedTextHint: 'Seu texto continua aqui. Toque e segure para copiar.',
  discardTypedText: 'Excluir o texto',
  keepTypedText: 'Manter',
  saveFailed: 'A alteração não foi salva. Libere espaço no celular e tente de novo.',
  errors: {
    network_error: 'Você está sem conexão. Verifique sua rede e tente de novo.',
    request_timeout: 'Demorou demais. Verifique a conexão e tente de novo.',
    unknown_error: 'Algo deu errado. Tente de novo.',
    internal_error: 'Algo deu errado do nosso lado. Tente\u00a0de\u00a0novo.',
    service_unavailable: 'O Platea está fora do ar agora. Tente de novo em alguns minutos.',
    invalid_request: 'Alguns dados não são válidos.',
    unauthenticated: 'Entre para continuar.',
    forbidden: 'Você não tem permissão para fazer isso.',
    not_found: 'Isso não está mais disponível.',
    content_deleted: 'Isso foi excluído.',
    payload_too_large: 'É grande demais para enviar.',
    rate_limited: 'Muitas tentativas. Espere um pouco e tente de novo.',
    retry_limit_reached: 'O Platea não conseguiu salvar depois de várias tentativas.',
    edit_superseded: 'Uma alteração mais recente de outro aparelho substituiu esta.',
  },
};
