import type { NewUser } from '../../src/features/users/queries.ts';
import { localeSchema, type Locale } from '../../src/locales.ts';
import { createRandom } from '../random.ts';
import { TEST_LOGINS } from '../testLogins.ts';

type DemoProfile = NewUser & { bio: string; city: string | null };

const SURNAMES_PER_GIVEN_NAME = 2;

const TEST_LOGIN_PROFILES: DemoProfile[] = [
  {
    email: TEST_LOGINS.member.email,
    handle: 'lu_rewinds',
    displayName: 'Lu R.',
    locale: 'en-US',
    bio: 'Third row, center. I stay for the credits.',
    city: 'Mexico City',
  },
  {
    email: TEST_LOGINS.newcomer.email,
    handle: 'nico_matinee',
    displayName: 'Nico Park',
    locale: 'en-US',
    bio: '',
    city: null,
  },
  {
    email: TEST_LOGINS.staff.email,
    handle: 'sam_usher',
    displayName: 'Sam Okafor',
    locale: 'en-US',
    bio: 'Keeping the aisles clear.',
    city: null,
  },
];

const PROFILE_PARTS: Record<
  Locale,
  Record<'givenNames' | 'surnames' | 'cities' | 'bios', string[]>
> = {
  'en-US': {
    givenNames:
      'Maya Theo June Marcus Nora Eli Priya Owen Tess Andre Hazel Jonah Imani Cole Ruth Desmond Lena Miles Yuki Wes Cora Felix Dana Omar Iris'.split(
        ' ',
      ),
    surnames: 'Brooks Chen Walker Patel Novak Hayes Kim Foster Reed Sullivan Hart Bell'.split(' '),
    cities: ['Chicago', 'Austin', 'New York', 'Seattle', 'Atlanta', 'Los Angeles'],
    bios: [
      'Subtitles on, phone off.',
      'Horror in October, horror the other eleven months.',
      'Recovering projectionist.',
      'I will watch anything with a heist in it.',
      'One more episode, then bed.',
      'Here for the scores, mostly the musical kind.',
      '',
    ],
  },
  'es-419': {
    givenNames:
      'Valentina Mateo Ximena Joaquín Camila Emiliano Renata Tomás Inés Santiago Paloma Diego Itzel Facundo Marisol Andrés Julieta Rodrigo Abril Nicolás Pilar Iván Florencia Gael Rocío'.split(
        ' ',
      ),
    surnames: 'Rojas Herrera Paz Quiroga Salas Ibarra Vega Montoya Ríos Acosta Luna Ortiz'.split(
      ' ',
    ),
    cities: ['Ciudad de México', 'Buenos Aires', 'Bogotá', 'Santiago', 'Lima', 'Guadalajara'],
    bios: [
      'Función de medianoche o nada.',
      'Crecí con las telenovelas de mi abuela.',
      'Lloro con las películas animadas y no me disculpo.',
      'Cine latinoamericano y café de olla.',
      'Siempre subtitulada, por favor.',
      'Guardo cada boleto desde 2009.',
      '',
    ],
  },
  'pt-BR': {
    givenNames:
      'Beatriz Caio Larissa Thiago Marina Davi Luana Heitor Clarice Rafael Iara Vinícius Manuela Otávio Talita Bruno Cecília Murilo Dandara Gustavo Lívia Renan Joana Ícaro Nina'.split(
        ' ',
      ),
    surnames: 'Souza Teixeira Lima Barros Nogueira Prado Farias Moura Campos Rocha Dias Melo'.split(
      ' ',
    ),
    cities: ['São Paulo', 'Recife', 'Rio de Janeiro', 'Belo Horizonte', 'Porto Alegre', 'Salvador'],
    bios: [
      'Cria da Sessão da Tarde.',
      'Cinema de rua e pipoca doce.',
      'Defendo o cinema nacional em qualquer mesa de bar.',
      'Só mais um episódio, prometo.',
      'Novela também é cinema.',
      'Minha lista só cresce.',
      '',
    ],
  },
};

function generateProfiles(locale: Locale): DemoProfile[] {
  const random = createRandom(`profiles:${locale}`);
  const { givenNames, surnames, cities, bios } = PROFILE_PARTS[locale];
  return givenNames.flatMap((givenName) =>
    random.sampleItems(surnames, SURNAMES_PER_GIVEN_NAME).map((surname) => {
      const handle = `${givenName}_${surname}`.normalize('NFD').replace(/\W/g, '').toLowerCase();
      return {
        email: `${handle}@demo.platea.test`,
        handle,
        displayName: `${givenName} ${surname}`,
        locale,
        bio: random.pickItem(bios),
        city: random.pickItem([...cities, null]),
      };
    }),
  );
}

export function listDemoProfiles(): DemoProfile[] {
  return [...TEST_LOGIN_PROFILES, ...localeSchema.options.flatMap(generateProfiles)];
}
