import type { friends as source } from '../en-US/friends';
import type { Translation } from '../Translation';

export const friends: Translation<typeof source> = {
  heading: 'Encontrar amigos',
  visitorMessage: 'Entre para seguir seus amigos e saber o que estão vendo.',
  contacts: {
    check: 'Buscar nos meus contatos',
    recheck: 'Atualizar',
    openSettings: 'Abrir configurações',
    matches: 'Talvez você conheça',
    matchesHint: 'Com base nos seus contatos',
    idle: {
      title: 'Veja quem já está aqui',
      message:
        'O Platea compara versões codificadas dos e-mails e números dos seus contatos, e não armazena nenhuma.',
    },
    denied: {
      title: 'Sem acesso aos contatos',
      message:
        'O Platea precisa dos seus contatos para buscar amigos, e nunca os armazena. Permita o acesso nas configurações do celular ou envie um convite.',
    },
    complete: {
      title: 'Ninguém encontrado ainda',
      message: 'Só aparece aqui quem ativou essa opção. Envie um convite aos seus amigos.',
    },
    limited: {
      title: 'Por hoje é só',
      message: 'Você atingiu o limite diário, então alguns contatos não foram verificados.',
    },
  },
  discovery: {
    label: 'Permitir que me encontrem',
    description: 'Quem tiver seu e-mail ou número nos contatos vai ver seu perfil como sugestão.',
  },
  phone: {
    heading: 'Seu número',
    label: 'Número de celular',
    added: 'Adicionado',
    optional: 'Opcional',
    explanation:
      'Quem salvou seu número vai poder encontrar você. O Platea mantém só uma versão codificada e nunca o mostra.',
    hint: 'Inclua o código do país e o DDD, como +55 11.',
    invalid: 'Digite o número completo com o código do país.',
    remove: 'Remover meu número',
  },
  invite: {
    label: 'Convidar amigos',
    description: 'Envie um link do seu perfil.',
    share: 'Compartilhar convite',
    message: 'Venha avaliar filmes e séries comigo no Platea. Sou @%{handle}.',
  },
};
