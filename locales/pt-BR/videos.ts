import type { videos as source } from '../en-US/videos';
import type { Translation } from '../Translation';

export const videos: Translation<typeof source> = {
  heading: 'Vídeos',
  byAuthor: 'Vídeo de %{name}',
  shareMessage: 'Veja este vídeo de %{name} no Platea',
  megabytes: '%{value} MB',
  composer: {
    heading: 'Novo vídeo',
    caption: 'Legenda',
    captionPlaceholder: 'Sobre o que é este vídeo?',
    captionTooLong: 'Use até %{maxLength} caracteres.',
    submit: 'Enviar vídeo',
    visitorTitle: 'Fale para a câmera',
    visitorMessage: 'Entre para compartilhar seus vídeos sobre filmes e séries.',
  },
  clip: {
    prompt: 'Dê a sua opinião',
    limits: 'Até %{maxMinutes} minutos e %{maxSize}',
    pick: 'Escolher da galeria',
    record: 'Gravar',
    recordHint: 'A gravação usa sua câmera e seu microfone.',
    remove: 'Remover vídeo',
    previewFailed: 'Não há prévia deste vídeo no seu celular. Você ainda pode tentar enviá-lo.',
    tooLong:
      'Este vídeo dura %{duration}. O limite é de %{maxMinutes} minutos: corte o vídeo ou escolha outro.',
    tooLarge: 'Este vídeo tem %{size}. O limite é de %{maxSize}: corte o vídeo ou escolha outro.',
    cameraDenied:
      'O Platea não pode usar sua câmera. Permita nas Configurações ou escolha um vídeo da galeria.',
    openSettings: 'Abrir Configurações',
  },
  upload: {
    uploading: 'Enviando vídeo',
    reconnecting: 'Aguardando conexão',
    progress: '%{sentSize} de %{totalSize}',
    cancel: 'Cancelar o envio',
  },
  statuses: {
    uploading: 'Envio incompleto',
    processing: 'Processando seu vídeo',
    failed: 'Falha ao processar',
  },
  unfinishedMessage:
    'Você pode continuar de onde parou. Envios incompletos são removidos após 24 horas.',
  processingMessage: 'Ele será publicado assim que ficar pronto. Você pode sair desta tela.',
  failureReasons: {
    unreadable: 'O arquivo está corrompido ou em um formato que não conseguimos ler.',
    too_long: 'Este vídeo passa do limite de %{maxMinutes} minutos.',
    server_error: 'Algo deu errado do nosso lado.',
  },
  privateNotice: 'Só você pode ver isto.',
  resume: 'Retomar o envio',
  replace: 'Escolher outro vídeo',
  deletion: {
    action: 'Excluir vídeo',
    title: 'Excluir este vídeo?',
    message: 'As curtidas e os comentários também serão excluídos. Não é possível desfazer.',
    done: 'Vídeo excluído',
  },
  errors: {
    video_too_long: 'Este vídeo é longo demais. Corte o vídeo ou escolha outro.',
    video_too_large: 'Este vídeo é grande demais. Corte o vídeo ou escolha outro.',
    video_file_unavailable: 'Não foi possível abrir este vídeo no seu celular. Escolha-o de novo.',
  },
};
