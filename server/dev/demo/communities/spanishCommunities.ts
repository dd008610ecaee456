import type { DemoCommunity } from './demoCommunity.ts';

export const SPANISH_COMMUNITIES: DemoCommunity[] = [
  {
    name: 'Cineclub Latinoamericano',
    description:
      'De Tijuana a Ushuaia: clásicos, estrenos y esas joyas que duraron una semana en cartelera.',
    testLoginRole: 'member',
    posts: [
      [
        'Abrimos el cineclub con la que nos voló la cabeza a tantos. ¿Con cuál de las tres historias se quedan?',
        'amores-perros-2000',
      ],
      ['La volví a ver sabiendo el final y me estafaron igual.', 'nine-queens-2000'],
      [
        'Véanla con audífonos. El afilador, los aviones, el carrito de los camotes: es la calle de mi abuela.',
        'roma-2018',
      ],
      [
        '«Ahí tienen su casa pintada». No conozco mejor final en el cine colombiano.',
        'the-strategy-of-the-snail-1993',
      ],
      [
        'Nos falta cine centroamericano en el calendario. ¿Qué recomiendan de Guatemala o Costa Rica?',
      ],
    ],
  },
  {
    name: 'Telenovelas de Siempre',
    description:
      'Villanas, gemelas perdidas y cachetadas en cámara lenta. Aquí nadie lo llama gusto culposo.',
    posts: [
      [
        'Para presentarse: ¿cuántas veces la han visto completa? Yo voy por la quinta y sigo sin perdonar a don Armando.',
        'yo-soy-betty-la-fea-1999',
      ],
      ['Paola Bracho se robaba cada escena con solo cambiar de labial.', 'la-usurpadora-1998'],
      [
        'Un parche a juego con cada vestido. Las villanas de ahora no tienen ese compromiso.',
        'cuna-de-lobos-1986',
      ],
      [
        'La empecé con mi mamá «para ver un capítulo». Llevamos cuarenta.',
        'cafe-con-aroma-de-mujer-1994',
      ],
      ['¿Qué canción de entrada se saben completa aunque hayan pasado veinte años?'],
    ],
  },
  {
    name: 'Anime con Doblaje Latino',
    description: 'Para quienes salían corriendo de la escuela para no perderse el capítulo.',
    posts: [
      [
        'Confiesen: ¿quién levantó las manos frente a la tele para la Genkidama?',
        'dragon-ball-z-1989',
      ],
      [
        'Por culpa de las doce casas me aprendí el zodiaco antes que las tablas de multiplicar.',
        'saint-seiya-knights-of-the-zodiac-1986',
      ],
      ['Se la puse a mi sobrina y ya me pidió un gato negro. Misión cumplida.', 'sailor-moon-1992'],
      [
        'En la escena del tren no pasa nada y es mi favorita de toda la película.',
        'spirited-away-2001',
      ],
      [
        'Busco algo corto, de no más de 26 episodios, para convencer a alguien que dice que el anime no es lo suyo.',
      ],
    ],
  },
];
