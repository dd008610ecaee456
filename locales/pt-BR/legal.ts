import type { legal as source } from '../en-US/legal';
import type { Translation } from '../Translation';

export const legal: Translation<typeof source> = {
  revised: 'Versão de %{date}',
  consent:
    'Ao criar uma conta, você aceita os termos e as diretrizes da comunidade. O aviso de privacidade explica como usamos seus dados.',
  contact: {
    title: 'Fale com a gente',
    message:
      'Para dúvidas, contestações, reclamações de direitos autorais e pedidos sobre seus dados.',
    action: 'Escrever um e-mail',
    noMailApp: 'Não conseguimos abrir um app de e-mail. Copie o endereço.',
  },
  guidelines: {
    title: 'Diretrizes da comunidade',
    shortTitle: 'Diretrizes',
    summary: 'Critique o filme o quanto quiser. Trate bem quem está assistindo com você.',
    sections: {
      respect: {
        title: 'Discuta a obra',
        body: 'Não assedie, ameace nem humilhe ninguém, e não ataque as pessoas por serem quem são. Não compartilhe dados privados de alguém nem se passe por outra pessoa.',
      },
      spoilers: {
        title: 'Marque seus spoilers',
        body: 'Ative o aviso de spoiler em uma resenha e marque os spoilers em um artigo. Nos outros lugares, avise antes ou guarde a reviravolta para você.',
      },
      ownership: {
        title: 'Compartilhe o que é seu',
        body: 'Publique apenas textos, imagens e vídeos que você criou ou tem o direito de usar. Nada de cópias piratas nem links para elas.',
      },
      safety: {
        title: 'Cuide deste espaço',
        body: 'Nada de pornografia, violência real explícita, incentivo à violência ou à automutilação, nem nada ilegal. Jamais toleramos conteúdo que sexualize ou ponha em risco crianças e adolescentes.',
      },
      spam: {
        title: 'Sem spam',
        body: 'Nada de propaganda não solicitada nem golpes, nem contas extras para influenciar avaliações, rankings ou denúncias.',
      },
      reporting: {
        title: 'Denuncie e bloqueie',
        body: 'Use o menu de uma publicação ou de um perfil para denunciar ou bloquear. Nem quem publicou nem a moderação veem quem denunciou.\nSe cinco membros denunciarem uma resenha, um artigo, um vídeo, uma publicação ou um comentário, o conteúdo fica oculto até a moderação analisar. Quem publicou continua vendo, com um aviso.\nA moderação pode ocultar conteúdo e suspender contas. Se achar que erramos, escreva para a gente.',
      },
    },
  },
  terms: {
    title: 'Termos de uso',
    shortTitle: 'Termos',
    summary:
      'O Platea é gratuito, o que você cria continua sendo seu e você pode sair quando quiser.',
    sections: {
      account: {
        title: 'Sua conta',
        body: 'Você precisa ter pelo menos 13 anos, ou mais se a lei de onde você mora exigir. Quem consegue ler seu e-mail consegue entrar na sua conta, então proteja-o. Você é responsável pelo que sua conta publica.',
      },
      content: {
        title: 'Seu conteúdo',
        body: 'Você mantém os direitos sobre o que cria. Você nos permite armazenar, redimensionar ou converter esse conteúdo e exibir o que publicar no app e nos links compartilhados.\nEssa permissão termina quando você exclui o conteúdo ou a conta. Os comentários que você não excluiu ficam sem o seu nome, e os títulos que adicionou continuam no catálogo.',
      },
      rules: {
        title: 'As regras',
        body: 'Siga as diretrizes da comunidade e a lei. Não prejudique o serviço nem acesse contas de outras pessoas. Podemos ocultar conteúdo ou suspender uma conta que descumpra estas regras, e você pode contestar por e-mail.',
      },
      service: {
        title: 'O que esperar',
        body: 'Oferecemos o Platea como ele está. Ele pode mudar, ser interrompido ou encerrado. Os dados dos títulos, as sessões e a programação de TV podem ter erros: confira antes de sair.\nAté onde a lei permite, não respondemos por perdas decorrentes do uso do Platea. Isso não afeta seus direitos de consumidor.',
      },
      leaving: {
        title: 'Saída e mudanças',
        body: 'Você pode exportar seus dados ou excluir sua conta nas Configurações. Quando estes termos mudarem, a data acima também muda.',
      },
    },
  },
  privacy: {
    title: 'Aviso de privacidade',
    shortTitle: 'Privacidade',
    summary:
      'Armazenamos o que o Platea precisa para funcionar. Não há anúncios nem rastreadores, e não vendemos seus dados.',
    sections: {
      stored: {
        title: 'O que armazenamos',
        body: 'Seu e-mail, idioma, perfil e configurações. Suas avaliações, listas, rascunhos, arquivos enviados e tudo o que você publica. Quem você segue e suas curtidas, bloqueios, comunidades, denúncias, notificações, respostas de quiz e histórico importado.\nUsamos esses dados para manter sua conta, sugerir títulos e pessoas e calcular médias e o que está em alta. Removemos a localização e outros metadados de fotos e vídeos antes que alguém os veja. Um arquivo de importação é apagado quando a importação começa ou, se não, após 30 dias.',
      },
      visibility: {
        title: 'Quem vê',
        body: 'Qualquer pessoa pode ver seu perfil, quem você segue, suas comunidades, suas melhores pontuações de quiz e o que você publica. Quem recebe sua curtida fica sabendo. Suas avaliações só aparecem nas suas resenhas, e em Já vi se você tornar essa lista pública.\nOutros membros nunca veem seu e-mail, seus rascunhos nem seus bloqueios. A moderação pode ler o que foi denunciado, mesmo que você depois o torne privado.',
      },
      location: {
        title: 'Localização',
        body: 'Se você permitir, o app envia sua posição aproximada para buscar cinemas e a programação de TV. Seu celular lembra a última, e nosso servidor não armazena nenhuma. Você também pode digitar uma cidade.',
      },
      contacts: {
        title: 'Contatos',
        body: 'Se você permitir, seu celular transforma os e-mails e números dos seus contatos em hashes, uma espécie de impressão digital. Nós os comparamos e não armazenamos nenhum.\nSó podem encontrar você assim se você ativar essa opção. Nesse caso, mantemos um hash do seu e-mail, e do seu número se você adicionar um, até você desativar.',
      },
      technical: {
        title: 'Sessões e aparelhos',
        body: 'Uma sessão termina após 90 dias sem uso. Para limitar abusos, mantemos hashes do e-mail e do endereço IP que pedem um código, por cerca de dois dias no máximo. Os registros de requisições não contêm e-mails, endereços IP nem posições.\nSeu celular mantém uma cópia do que você abriu, para uso offline. Ao sair, os dados da sua conta são apagados dele.',
      },
      providers: {
        title: 'Quem mais trata os dados',
        body: 'Nossos provedores de hospedagem e de e-mail armazenam os dados e entregam seus códigos. Se você ativar as notificações push, armazenamos um identificador do aparelho, e a Apple ou o Google as entregam. Eles também fornecem os mapas.',
      },
      choices: {
        title: 'Exportação e exclusão',
        body: 'Nas Configurações, você pode corrigir seu perfil, exportar seus dados ou excluir sua conta. A exclusão oculta seu perfil e seu conteúdo na hora e os apaga em até 30 dias.\nSeus comentários ficam como “usuário excluído”. Também ficam os títulos que você adicionou e as decisões de moderação, sem vínculo com você.',
      },
    },
  },
};
