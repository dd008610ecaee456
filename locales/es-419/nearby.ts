import type { nearby as source } from '../en-US/nearby';
import type { Translation } from '../Translation';

export const nearby: Translation<typeof source> = {
  heading: 'Cerca de ti',
  tileHint: 'Cines y TV',
  introTitle: 'Mira qué están dando cerca',
  introMessage:
    'Platea usa tu ubicación aproximada para encontrar cines y la TV de esta noche. Nunca se guarda en nuestros servidores.',
  useLocation: 'Usar mi ubicación',
  chooseCity: 'Elegir una ciudad',
  openSettings: 'Permitir en Configuración',
  positionFailures: {
    denied: 'El acceso a la ubicación está desactivado. Escribe tu ciudad para ver la cartelera.',
    unavailable: 'No pudimos encontrar tu ubicación. Escribe tu ciudad o vuelve a intentarlo.',
  },
  cityField: 'Escribe tu ciudad',
  noCityTitle: 'No encontramos esa ciudad',
  noCityMessage: 'Revisa cómo se escribe o prueba con una ciudad cercana más grande.',
  tabs: {
    theaters: 'En cartelera',
    tv: 'Esta noche en TV',
  },
  carousels: {
    theaters: 'En cartelera',
    tv: 'Al aire',
  },
  showMap: 'Ver mapa',
  mapTitle: 'Cines cercanos',
  today: 'Hoy',
  tomorrow: 'Mañana',
  weekdayAndDay: '%{weekday} %{day}',
  versions: {
    original: 'Idioma original',
    dubbed: 'Doblada',
    subtitled: 'Subtitulada',
  },
  onNow: 'Al aire',
  onTv: 'En TV',
  sample: 'Ejemplo',
  sampleListings: 'Programación de ejemplo',
  noListings: {
    theaters: 'Aún no hay funciones aquí',
    tv: 'Hoy no hay guía de TV aquí',
  },
  nearestCity: 'La ciudad más cercana con programación es %{city}.',
  showCity: 'Ver %{city}',
  tryAnotherCity: 'Vuelve más tarde o prueba con otra ciudad.',
  noCoverageMessage: 'Por ahora no tenemos la programación de ninguna ciudad. Vuelve más tarde.',
  noCoverageAction: 'Explorar títulos',
  dayOverTitle: 'No quedan funciones este día',
  dayOverMessage: 'Elige otro día para ver la cartelera.',
  titleSection: 'Cerca de ti',
  titlePrompt: 'Mira si la dan cerca de ti',
};
