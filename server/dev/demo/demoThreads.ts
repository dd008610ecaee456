import type { Comment } from '../../src/features/comments/schemas.ts';
import type { Locale } from '../../src/locales.ts';

/** Model-written threads that fit any subject. Each is a comment followed by its replies. */
export const DEMO_THREADS: Record<Locale, Record<'general' | Comment['parentType'], string[][]>> = {
  'en-US': {
    general: [
      ['You put into words what I’ve been failing to explain at dinner for years.'],
      [
        'Sent this to my sister. We’ve been having this exact argument.',
        'Who’s winning?',
        'As of today, me.',
      ],
      [
        'I don’t fully agree, but you make the case better than anyone.',
        'I’ll take that. Where did I lose you?',
      ],
      ['Never thought about it from that angle.'],
      ['More of these, please.', 'Working on the next one already.'],
      [
        'Well, there goes my weekend.',
        'Sorry. A little.',
        'Don’t be, the laundry can wait.',
        'Same here. Snacks are bought.',
        'Report back on Monday, both of you.',
        'Joining late, but count me in.',
      ],
    ],
    review: [
      ['I went half a star the other way, but this is fair.'],
      [
        'Did you see it with a crowd? I think that changes everything.',
        'At home, lights off. I’d like to try it with an audience.',
      ],
      ['This makes me want to give it a second look.', 'Tell me where you land afterward.'],
      ['Funny, what stayed with me most was the sound.'],
      ['Short, honest and no plot summary. Thank you.'],
      [
        'Would you recommend it to someone going in cold?',
        'If you go, go cold. Skip the trailer.',
        'Noted. Friday it is.',
      ],
      ['My opinion of this one changes every time I see it.'],
      [
        'I needed two days to decide how I felt about the ending.',
        'I wrote this three times for the same reason.',
      ],
    ],
    article: [
      ['Read this on the train and missed my stop. Worth it.'],
      ['My Want to Watch just got longer.', 'That was the plan all along.'],
      [
        'That last paragraph is going to stay with me.',
        'It was the first thing I wrote. Thank you for getting that far.',
      ],
      [
        'Any chance of a second part? There’s a lot more to dig into.',
        'I cut about half of my notes, so yes.',
      ],
      ['The kind of piece I joined this app for.'],
    ],
    video: [
      ['Watched it twice. Great edit.'],
      ['What did you make this with?', 'Just my phone and too much coffee.'],
      ['Too short! I’d watch ten minutes of this.'],
    ],
    post: [
      ['So glad someone finally brought this up.'],
      ['Following along, I’m curious what everyone says.'],
      ['New here, and this is exactly what I hoped to find.', 'Welcome! Pull up a seat.'],
    ],
  },
  'es-419': {
    general: [
      ['Pusiste en palabras lo que llevo años intentando explicar en cada sobremesa.'],
      [
        'Se lo mandé a mi hermana. Tenemos esta misma discusión hace meses.',
        '¿Y quién va ganando?',
        'Desde hoy, yo.',
      ],
      [
        'No coincido del todo, pero qué bien lo defiendes.',
        'Con eso me conformo. ¿En qué parte te perdí?',
      ],
      ['Nunca lo había pensado desde ese lado.'],
      ['Más de esto, por favor.', 'Ya estoy preparando lo que sigue.'],
      [
        'Bueno, adiós a mi fin de semana.',
        'Perdón. Más o menos.',
        'No pasa nada, la ropa sucia puede esperar.',
        'Igual por acá. Ya compré las palomitas.',
        'El lunes nos cuentan, eh.',
        'Llego tarde, pero me sumo.',
      ],
    ],
    review: [
      ['Yo me quedé a media estrella de tu calificación, pero me parece justa.'],
      [
        '¿La viste con más gente? Creo que eso lo cambia todo.',
        'En casa y a oscuras. Me gustaría probar con público.',
      ],
      ['Me dieron ganas de verla otra vez.', 'Después me cuentas qué te pareció.'],
      ['Qué curioso, a mí lo que más me quedó fue el sonido.'],
      ['Breve, honesta y sin contar la trama. Gracias.'],
      [
        '¿Conviene verla sin saber nada?',
        'Si la vas a ver, que sea así. Ni el tráiler.',
        'Anotado. El viernes toca.',
      ],
      ['Cada vez que la veo cambio de opinión.'],
      [
        'Tardé dos días en decidir qué pensaba del final.',
        'Por eso mismo escribí esto tres veces.',
      ],
    ],
    article: [
      ['Lo leí en el metro y me pasé de estación. Valió la pena.'],
      ['Mi lista de Quiero ver acaba de crecer.', 'Ese era el plan desde el principio.'],
      [
        'Me quedo con el último párrafo.',
        'Fue lo primero que escribí. Gracias por llegar hasta ahí.',
      ],
      [
        '¿Habrá segunda parte? Queda mucha tela para cortar.',
        'Dejé afuera la mitad de mis notas, así que sí.',
      ],
      ['Por textos así abrí mi cuenta.'],
    ],
    video: [
      ['Lo vi dos veces. Muy buena edición.'],
      ['¿Con qué lo hiciste?', 'Con el celular y demasiado café.'],
      ['¡Muy corto! Vería diez minutos de esto.'],
    ],
    post: [
      ['Qué bueno que alguien sacó el tema.'],
      ['Me quedo por aquí a leer las respuestas.'],
      ['Acabo de llegar y esto es justo lo que buscaba.', '¡Qué gusto! Toma asiento.'],
    ],
  },
  'pt-BR': {
    general: [
      ['Você colocou em palavras o que eu tento explicar há anos na mesa do bar.'],
      [
        'Mandei pra minha irmã. A gente vive tendo essa discussão.',
        'E quem está ganhando?',
        'A partir de hoje, eu.',
      ],
      [
        'Não concordo com tudo, mas você defende bem demais.',
        'Já fico feliz. Em que parte te perdi?',
      ],
      ['Nunca tinha pensado por esse lado.'],
      ['Quero mais disso, por favor.', 'Já estou preparando o próximo.'],
      [
        'Pronto, lá se foi meu fim de semana.',
        'Desculpa. Mais ou menos.',
        'Imagina, a louça pode esperar.',
        'Aqui também. A pipoca já está comprada.',
        'Segunda-feira vocês contam tudo, hein.',
        'Cheguei tarde, mas tô dentro.',
      ],
    ],
    review: [
      ['Fiquei a meia estrela da sua nota, mas achei justo.'],
      [
        'Você viu com mais gente? Acho que isso muda tudo.',
        'Em casa, no escuro. Queria testar com plateia.',
      ],
      ['Deu vontade de ver de novo.', 'Depois me conta o que achou.'],
      ['Engraçado, o que mais ficou comigo foi o som.'],
      ['Curta, sincera e sem resumir a trama. Valeu.'],
      [
        'É melhor ver sem saber nada?',
        'Se for ver, vai assim. Nem o trailer.',
        'Anotado. Sexta eu vejo.',
      ],
      ['Toda vez que revejo eu mudo de opinião.'],
      [
        'Levei dois dias pra decidir o que achei do final.',
        'Escrevi isto três vezes pelo mesmo motivo.',
      ],
    ],
    article: [
      ['Li no ônibus e perdi o ponto. Valeu a pena.'],
      ['Meu Quero ver acabou de aumentar.', 'Era esse o plano desde o começo.'],
      [
        'Vou ficar pensando nesse último parágrafo.',
        'Foi a primeira coisa que escrevi. Que bom que você chegou até lá.',
      ],
      [
        'Vai ter parte dois? Ainda dá muito pano pra manga.',
        'Cortei metade das anotações, então vai.',
      ],
      ['Foi por textos assim que eu criei minha conta.'],
    ],
    video: [
      ['Vi duas vezes. Edição caprichada.'],
      ['Você fez com o quê?', 'Só o celular e café demais.'],
      ['Curto demais! Eu veria dez minutos disso.'],
    ],
    post: [
      ['Que bom que alguém puxou esse assunto.'],
      ['Vou ficar por aqui lendo as respostas.'],
      ['Acabei de chegar e era isso mesmo que eu procurava.', 'Que bom! Puxa uma cadeira.'],
    ],
  },
};
