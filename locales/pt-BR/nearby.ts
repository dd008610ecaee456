import type { nearby as source } from '../en-US/nearby';
import type { Translation } from '../Translation';

export const nearby: Translation<typeof source> = {
  heading: 'Perto de você',
  tileHint: 'Cinemas e TV',
  introTitle: 'Veja o que está em cartaz',
  introMessage:
    'O Platea usa sua localização aproximada para encontrar cinemas e a programação da TV. Ela nunca fica salva nos nossos servidores.',
  useLocation: 'Usar minha localização',
  chooseCity: 'Escolher uma cidade',
  openSettings: 'Permitir nas Configurações',
  positionFailures: {
    denied: 'O acesso à localização está desativado. Digite sua cidade para ver a programação.',
    unavailable: 'Não encontramos sua localização. Digite sua cidade ou tente de novo.',
  },
  cityField: 'Digite sua cidade',
  noCityTitle: 'Nenhuma cidade encontrada',
  noCityMessage: 'Confira o nome ou tente uma cidade maior da região.',
  tabs: {
    theaters: 'Nos cinemas',
    tv: 'Hoje à noite na TV',
  },
  carousels: {
    theaters: 'Nos cinemas',
    tv: 'No ar',
  },
  showMap: 'Ver mapa',
  mapTitle: 'Cinemas por perto',
  today: 'Hoje',
  tomorrow: 'Amanhã',
  weekdayAndDay: '%{weekday} %{day}',
  versions: {
    original: 'Idioma original',
    dubbed: 'Dublado',
    subtitled: 'Legendado',
  },
  onNow: 'No ar',
  onTv: 'Na TV',
  sample: 'Exemplo',
  sampleListings: 'Programação de exemplo',
  noListings: {
    theaters: 'Ainda não há sessões aqui',
    tv: 'Sem programação de TV por aqui hoje',
  },
  nearestCity: 'A cidade mais próxima com programação é %{city}.',
  showCity: 'Ver %{city}',
  tryAnotherCity: 'Volte mais tarde ou tente outra cidade.',
  noCoverageMessage: 'No momento, não temos a programação de nenhuma cidade. Volte mais tarde.',
  noCoverageAction: 'Explorar títulos',
  dayOverTitle: 'Não há mais sessões neste dia',
  dayOverMessage: 'Escolha outro dia para ver a programação.',
  titleSection: 'Perto de você',
  titlePrompt: 'Veja se está passando perto de você',
};
