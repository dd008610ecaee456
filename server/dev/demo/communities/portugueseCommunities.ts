import type { DemoCommunity } from './demoCommunity.ts';

export const PORTUGUESE_COMMUNITIES: DemoCommunity[] = [
  {
    name: 'Cinema Brasileiro Vive',
    description:
      'Do Cinema Novo às estreias da semana. A gente assiste, indica e lota a primeira sessão.',
    testLoginRole: 'member',
    posts: [
      [
        'Para começar: qual filme fez você se apaixonar pelo cinema nacional? O meu foi este, e a última carta ainda me desmonta.',
        'central-station-1998',
      ],
      ['Vi numa sala lotada em Recife. O povo aplaudiu de pé na cena do museu.', 'bacurau-2019'],
      ['A montagem da galinha na abertura vale por um semestre de faculdade.', 'city-of-god-2002'],
      [
        'A Val entrando na piscina é a cena mais bonita da década, e a água nem chega ao joelho.',
        'the-second-mother-2015',
      ],
      [
        'Vamos mapear os cinemas de rua que ainda resistem? Deixem nos comentários o da cidade de vocês.',
      ],
    ],
  },
  {
    name: 'Órfãos da Sessão da Tarde',
    description: 'Uma turma da pesada relembrando altas confusões. Dublado, de preferência.',
    posts: [
      [
        'Faltar à aula para ver um filme sobre faltar à aula: quem nunca?',
        'ferris-buellers-day-off-1986',
      ],
      ['Até hoje não posso ver um bolo de chocolate sem torcer pelo Bruce.', 'matilda-1996'],
      [
        'Mostrei para os meus filhos e agora tem um mapa do tesouro desenhado na parede da sala.',
        'the-goonies-1985',
      ],
      [
        'Tentei ver legendado e não deu. Para mim, o Marty fala português.',
        'back-to-the-future-1985',
      ],
      ['Qual filme vocês viram dez vezes na TV sem nunca pegar o começo?'],
    ],
  },
  {
    name: 'Noveleiros de Plantão',
    description:
      'Vilãs inesquecíveis, trilhas sonoras e último capítulo com a família inteira no sofá.',
    posts: [
      [
        'Onde vocês estavam no último capítulo? Na minha rua não passava um carro.',
        'avenida-brasil-2012',
      ],
      ['Revendo a original e impressionada: os diálogos parecem escritos ontem.', 'vale-tudo-1988'],
      [
        'Minha mãe fala «não é brinquedo, não» até hoje e nem lembra de onde tirou.',
        'the-clone-2001',
      ],
      [
        'Nazaré virou meme no mundo todo, mas só a gente sabe o perigo daquela escada.',
        'her-own-destiny-2004',
      ],
      ['Qual novela merecia um remake, e em qual ninguém deveria mexer?'],
    ],
  },
];
