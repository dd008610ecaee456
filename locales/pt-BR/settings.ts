import type { settings as source } from '../en-US/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof source> = {
  language: 'Idioma',
  signOut: {
    action: 'Sair',
    discardAction: 'Descartar e sair',
    title: 'Sair do Platea?',
    message: {
      zero: 'Suas avaliações e listas continuam na sua conta.',
      one: '%{count} alteração ainda não foi sincronizada. Se você sair agora, ela será perdida.',
      other:
        '%{count} alterações ainda não foram sincronizadas. Se você sair agora, elas serão perdidas.',
    },
  },
  heading: 'Configurações',
  sections: {
    profile: 'Perfil',
    preferences: 'Preferências',
    about: 'Sobre',
    account: 'Conta',
  },
  privacy: {
    heading: 'Privacidade',
    summary:
      'Seu perfil, quem você segue e o que você publica são públicos. Seu e-mail, seu número e seus rascunhos, nunca.',
    lists: 'Mostrar no seu perfil',
    contacts: 'Contatos',
    visitorMessage: 'Entre para escolher quem pode ver suas listas e encontrar você.',
    publicList: 'Qualquer pessoa pode ver esta lista',
    privateList: 'Só você pode ver esta lista',
  },
  credits: {
    heading: 'Créditos',
    subtitle: 'O Platea se apoia no trabalho que outras pessoas compartilham livremente.',
    artwork: {
      title: 'Ícones dos pôsteres',
      description:
        'De Lorc, Delapouite e demais artistas do game-icons.net, com cor e composição adaptadas aos nossos pôsteres.',
    },
    cities: {
      title: 'Cidades',
      description: 'Os nomes, as localizações e os fusos horários vêm do GeoNames.',
    },
    catalog: {
      title: 'Dados de filmes e séries',
      description: 'O catálogo aproveita o trabalho da comunidade do Wikidata.',
    },
    fonts: {
      title: 'Fontes',
      description:
        'Inter e Newsreader no app. Abril Fatface, Anton, Bebas Neue, Cinzel, Limelight, Michroma e Rye nos pôsteres.',
    },
  },
};
