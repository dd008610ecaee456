import type { DemoArticle } from './demoArticle.ts';

export const SPANISH_ARTICLES: DemoArticle[] = [
  {
    title: 'Roma también se puede ver con los ojos cerrados',
    tag: 'opinion',
    publishedHoursAgo: 9,
    titleSlugs: ['roma-2018', 'la-cienaga-2001'],
    bodyHtml: `
      <p>De <em>Roma</em> se recuerda el blanco y negro, pero lo que nos mete en esa casa es el oído. Alfonso Cuarón renunció a la música de fondo: si suena una canción, es porque alguien la puso. Todo lo demás es la Ciudad de México de 1970, que nunca se calla.</p>
      <figure data-title-id="roma-2018"></figure>
      <h2>Una calle que entra sin tocar</h2>
      <ul>
        <li><strong>El afilador</strong>, con su escala de flauta que sube y baja.</li>
        <li><strong>La banda de guerra</strong>, que pasa justo cuando el padre se va.</li>
        <li><strong>Los aviones</strong>, siempre rumbo a un lugar al que Cleo no irá.</li>
      </ul>
      <figure><img data-image-id="sound"><figcaption>La cámara gira y cada ruido se queda en su sitio.</figcaption></figure>
      <p>También los idiomas trazan el plano. En la cocina, Cleo y Adela bromean en mixteco; en la sala, el español sirve sobre todo para recibir encargos. Basta escuchar para saber en qué cuarto es una muchacha de veinte años y en cuál es <u>la muchacha</u>.</p>
      <blockquote>La protagonista es quien menos habla y quien más escucha.</blockquote>
      <p>Por eso el mar golpea tanto. Después de dos horas de ruidos pequeños, las olas lo tapan todo, y solo entonces Cleo puede decir que <span data-spoiler="">no quería que su hija naciera</span>.</p>
      <hr>
      <h3>Para seguir escuchando</h3>
      <p>Lucrecia Martel ya había hecho algo parecido con hielos, truenos y sillas arrastradas junto a una piscina. Ponte audífonos.</p>
      <figure data-title-id="la-cienaga-2001"></figure>`,
  },
  {
    title: 'Ricardo Darín, o el arte de que le creamos todo',
    tag: 'opinion',
    publishedHoursAgo: 76,
    titleSlugs: [
      'nine-queens-2000',
      'the-secret-in-their-eyes-2009',
      'wild-tales-2014',
      'argentina-1985-2022',
    ],
    cover: 'cards',
    bodyHtml: `
      <p>Dice el chiste que hay dos clases de películas argentinas: las que tienen a Darín y las que no consiguieron a Darín. Lo curioso es que casi nunca se disfraza. Con la misma cara de haber dormido mal fue estafador, ingeniero y fiscal, y las tres veces le habríamos prestado dinero.</p>
      <h2>Un país en cuatro papeles</h2>
      <ol>
        <li><strong>Marcos</strong>, en <em>Nueve reinas</em>, cree que todo el mundo tiene precio.</li>
        <li><strong>Espósito</strong>, en <em>El secreto de sus ojos</em>, tarda veinticinco años en decir lo que siente.</li>
        <li><strong>Bombita</strong>, en <em>Relatos salvajes</em>, solo quería que alguien le pidiera disculpas.</li>
        <li><strong>Strassera</strong>, en <em>Argentina, 1985</em>, tiene miedo y acusa de todos modos.</li>
      </ol>
      <p>Vistos en orden, parecen la educación cívica de un solo hombre: primero burla al sistema, luego lo padece, después lo dinamita y al final, contra todo pronóstico, lo hace funcionar.</p>
      <blockquote>Su efecto especial es el medio segundo que tarda en contestar.</blockquote>
      <p>Si nunca lo viste, empieza por la de Fabián Bielinsky. Se estrenó un año antes del corralito, y la escena en que <span data-spoiler="">Marcos llega con su cheque a un banco quebrado</span> todavía parece un noticiero adelantado.</p>
      <figure data-title-id="nine-queens-2000"></figure>`,
  },
  {
    title: 'Betty volvió a Ecomoda: guía para ponerse al día',
    tag: 'news',
    publishedHoursAgo: 220,
    titleSlugs: ['yo-soy-betty-la-fea-1999', 'cafe-con-aroma-de-mujer-1994'],
    bodyHtml: `
      <p>Casi veinticinco años después de su estreno en RCN, <em>Yo soy Betty, la fea</em> tuvo continuación. Ana María Orozco y Jorge Enrique Abello retomaron sus papeles en julio de 2024, esta vez con una hija adulta y un matrimonio en crisis. Fernando Gaitán, su creador, murió en 2019 y no alcanzó a verla.</p>
      <figure data-title-id="yo-soy-betty-la-fea-1999"></figure>
      <h2>Lo que hay que saber</h2>
      <ul>
        <li>La original se emitió en Colombia entre <strong>1999 y 2001</strong>.</li>
        <li>Tuvo <a href="https://es.wikipedia.org/wiki/Yo_soy_Betty,_la_fea">versiones en medio mundo</a>, de México a la India.</li>
        <li>Su gran intriga es <s>un romance</s> un balance maquillado.</li>
      </ul>
      <p>Ese último punto explica por qué envejece tan bien. Gaitán escribió una comedia de oficina con deudas, jefes que gritan y almuerzos que se pagan entre todas. La heroína no espera una herencia: es la única persona del edificio que entiende los números.</p>
      <h3>Si te quedas con ganas</h3>
      <p>Cinco años antes, el mismo autor ya había convertido la exportación de café en asunto de horario estelar.</p>
      <figure data-title-id="cafe-con-aroma-de-mujer-1994"></figure>`,
  },
];
