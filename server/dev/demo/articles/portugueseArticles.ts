import type { DemoArticle } from './demoArticle.ts';

export const PORTUGUESE_ARTICLES: DemoArticle[] = [
  {
    title: 'Central do Brasil é uma carta que demora a chegar',
    tag: 'opinion',
    publishedHoursAgo: 20,
    titleSlugs: ['central-station-1998', 'im-still-here-2024'],
    bodyHtml: `
      <p>O filme começa com rostos. Um depois do outro, eles ditam saudades, cobranças e declarações de amor a uma professora aposentada que mal levanta os olhos. À noite, em casa, Dora decide quais cartas vão para o lixo e quais ficam na <em>gaveta</em>.</p>
      <blockquote>Ela conhece a intimidade de todo mundo e não é íntima de ninguém.</blockquote>
      <figure data-title-id="central-station-1998"></figure>
      <h2>A viagem ao contrário</h2>
      <p>Durante décadas, o nosso cinema acompanhou quem deixava o sertão. Walter Salles faz o caminho de volta, e a fotografia de Walter Carvalho vai junto: no Rio quase não há céu; na estrada, o quadro se abre e <strong>as cores chegam aos poucos</strong>, no ritmo em que Dora volta a reparar nas pessoas.</p>
      <figure><img data-image-id="letter"><figcaption>No sertão, o mesmo ofício ganha outro sentido.</figcaption></figure>
      <h3>Três cartas</h3>
      <ol>
        <li>A que a mãe de Josué dita e que nunca é postada.</li>
        <li>A do pai, guardada por filhos que não sabem ler.</li>
        <li>A última, que <span data-spoiler="">Dora escreve no ônibus, enfim em seu próprio nome</span>.</li>
      </ol>
      <hr>
      <p>Vinte e seis anos depois, Salles voltou a filmar Fernanda Montenegro, agora sem lhe dar uma fala sequer. Veja os dois filmes em sequência: ambos tratam de um pai ausente e do <u>medo de esquecer</u>.</p>`,
  },
  {
    title: 'Em Bacurau, o aviso estava no museu',
    tag: 'opinion',
    publishedHoursAgo: 100,
    titleSlugs: ['bacurau-2019', 'parasite-2019'],
    bodyHtml: `
      <p>Dois forasteiros param as motos num povoado do oeste de Pernambuco. Os moradores perguntam se eles não querem conhecer o museu. Não querem. É o erro mais caro do cinema brasileiro recente, e Kleber Mendonça Filho e Juliano Dornelles o filmam como se fosse conversa fiada.</p>
      <figure data-title-id="bacurau-2019"></figure>
      <h2>Fora do mapa, dentro da história</h2>
      <p>Quem chega de fora vê um lugar <s>indefeso</s> pequeno. Quem presta atenção vê outra coisa:</p>
      <ul>
        <li>Uma rede de recados que anuncia qualquer carro na estrada.</li>
        <li>Uma escola com mapa de papel para quando o satélite falha.</li>
        <li>Uma assembleia que confere a validade de cada doação do prefeito.</li>
      </ul>
      <p>A primeira hora, que muita gente acha lenta, é o inventário dessa força. Quando um invasor finalmente entra no museu e encontra <span data-spoiler="">na parede só as marcas das armas que estavam expostas</span>, a plateia entende um segundo antes dele.</p>
      <blockquote>Ali, a memória não é enfeite. É equipamento.</blockquote>
      <p>O filme dividiu o Prêmio do Júri em Cannes em 2019, na mesma noite em que <em>Parasita</em> levou a Palma de Ouro. Dão uma bela sessão dupla sobre gente poderosa que <strong>não se dá ao trabalho de olhar</strong>.</p>
      <figure data-title-id="parasite-2019"></figure>`,
  },
  {
    title: 'De Veneza ao Oscar: os seis meses de Ainda Estou Aqui',
    tag: 'news',
    publishedHoursAgo: 270,
    titleSlugs: ['im-still-here-2024', 'central-station-1998', 'roma-2018'],
    bodyHtml: `
      <p>Era domingo de Carnaval quando o Brasil ganhou seu primeiro Oscar de filme internacional. <em>Ainda Estou Aqui</em>, adaptado do livro de Marcelo Rubens Paiva, conta como Eunice Paiva criou cinco filhos e enfrentou o Estado depois que a ditadura levou seu marido, em 1971.</p>
      <figure data-title-id="im-still-here-2024"></figure>
      <h2>A linha do tempo</h2>
      <ol>
        <li><strong>Setembro de 2024.</strong> Murilo Hauser e Heitor Lorega vencem o prêmio de roteiro em Veneza.</li>
        <li><strong>Novembro.</strong> O filme estreia no Brasil e lota as salas.</li>
        <li><strong>Janeiro de 2025.</strong> Fernanda Torres ganha o Globo de Ouro, e chegam três indicações da <a href="https://www.oscars.org/">Academia</a>, uma delas a melhor filme.</li>
        <li><strong>2 de março.</strong> Walter Salles recebe a estatueta e a dedica a Eunice.</li>
      </ol>
      <p>É o mesmo caminho que <em>Roma</em>, de Alfonso Cuarón, havia feito seis anos antes.</p>
      <h3>Assunto de família</h3>
      <p>Antes de Fernanda Torres, só uma brasileira havia concorrido a melhor atriz: sua mãe, Fernanda Montenegro, em 1999, com o mesmo diretor. As duas dividem o papel de Eunice, e nenhuma precisa levantar a voz para ocupar a tela inteira.</p>`,
  },
];
