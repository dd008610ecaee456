import type { dataExport as source } from '../en-US/dataExport';
import type { Translation } from '../Translation';

export const dataExport: Translation<typeof source> = {
  heading: 'Exporte seus dados',
  subtitle: 'Tudo o que você tem no Platea, em um só ZIP.',
  visitorMessage: 'Entre para baixar suas avaliações, suas listas e tudo o que você escreveu.',
  library: {
    title: 'Avaliações e listas',
    description:
      'Com datas, ordem e anotações, também em CSV para o Letterboxd ou outra conta do Platea.',
  },
  writing: {
    title: 'O que você escreveu',
    description: 'Resenhas, artigos, rascunhos, publicações e comentários.',
  },
  account: {
    title: 'Perfil e atividade',
    description:
      'Seguidores, curtidas, comunidades, quizzes, bloqueios, denúncias e configurações.',
  },
  media: {
    title: 'Incluir fotos e vídeos',
    description: 'Deixe de fora para não passar dos %{megabytes} MB que uma importação aceita.',
  },
  privacy: 'O ZIP inclui seu e-mail e suas listas privadas, então compartilhe com cuidado.',
  download: 'Baixar meus dados',
  preparing: 'Preparando seu ZIP. Mantenha o Platea aberto.',
  failed: 'O download não terminou. Confira sua conexão e tente mais tarde.',
};
