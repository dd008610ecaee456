import type { account as source } from '../en-US/account';
import type { Translation } from '../Translation';

export const account: Translation<typeof source> = {
  deletion: {
    action: 'Excluir conta',
    subtitle: 'É imediato e não dá para desfazer.',
    visitorMessage: 'Entre na conta que você quer excluir.',
    export: {
      title: 'Leve seu histórico',
      message: 'Salve suas avaliações, listas e textos antes que sejam apagados.',
      action: 'Exportar meus dados',
    },
    removed: {
      title: 'O que é excluído',
      profile: 'Seu perfil, seu e-mail, suas curtidas e quem você segue',
      history: 'Suas avaliações, listas e pontuações de quiz',
      content: 'Suas resenhas, artigos, rascunhos, publicações, fotos e vídeos',
    },
    retained: {
      title: 'O que fica',
      comments: 'Seus comentários em publicações de outras pessoas, como “usuário excluído”',
      communities: 'Suas comunidades, que passam ao membro mais antigo. As vazias são excluídas.',
      titles: 'Os títulos que você adicionou, sem vínculo com você',
    },
    timing:
      'O que é excluído some do Platea na hora e é apagado dos nossos servidores em até 30 dias. Você pode se cadastrar de novo com o mesmo e-mail.',
    confirmation: {
      title: 'Excluir sua conta para sempre?',
      message:
        'A conta de %{email} será excluída e desconectada de todos os aparelhos. Não poderemos recuperá-la.',
      action: 'Excluir para sempre',
      cancel: 'Manter minha conta',
    },
    done: 'Sua conta foi excluída.',
  },
};
