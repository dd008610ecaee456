import type { DemoArticle } from './demoArticle.ts';

export const ENGLISH_ARTICLES: DemoArticle[] = [
  {
    title: 'Parasite tells you everything with its stairs',
    tag: 'opinion',
    publishedHoursAgo: 5,
    titleSlugs: ['parasite-2019'],
    bodyHtml: `
      <p>Turn the subtitles off and you can still follow <em>Parasite</em>. Just watch who is going up and who is going down. Bong Joon Ho built a whole class system out of steps, and he never lets anyone stand on level ground for long.</p>
      <blockquote>Both families have a wide window. One looks at a lawn, and the other at ankles.</blockquote>
      <figure data-title-id="parasite-2019"></figure>
      <h2>The climb</h2>
      <p>When Ki-woo first visits the Parks, he walks up a hill, then up from the gate, then into a sun so bright that he has to squint. The house was a set, designed by Lee Ha-jun around sight lines: from almost every landing, someone can <strong>overhear without being seen</strong>. The Kims learn the floor plan faster than its owners ever did.</p>
      <h2>The descent</h2>
      <p>Then it rains. The family’s run home is the one time the film shows the whole distance between the two houses, and every shot of it points downward. The water that freshens the Parks’ garden takes the same stairs, and gets there first.</p>
      <figure><img data-image-id="rain"><figcaption>One storm, two very different mornings.</figcaption></figure>
      <h3>What to watch for next time</h3>
      <ul>
        <li>The seams in the glass that divide employers from staff.</li>
        <li>How often the phone signal depends on <u>height</u>.</li>
        <li>The lights above the entrance steps, which <span data-spoiler="">a man in the bunker switches on for Mr. Park, one by one</span>.</li>
      </ul>
      <hr>
      <p>The last shot repeats the first: socks drying by a low window, and a camera that sinks. After two hours of climbing, it is the cruelest move Bong could have made, and he makes it very gently.</p>`,
  },
  {
    title: 'Jaws works because the shark didn’t',
    tag: 'opinion',
    publishedHoursAgo: 52,
    isByTestMember: true,
    titleSlugs: ['jaws-1975', 'alien-1979'],
    bodyHtml: `
      <p>In 1974, Steven Spielberg took three mechanical sharks to Martha’s Vineyard and found out what salt water does to machinery. A shoot planned for 55 days ran to 159. With his star <s>resting</s> in the repair shop, he had to film everything a shark touches instead of the shark.</p>
      <figure data-title-id="jaws-1975"></figure>
      <h2>Three understudies</h2>
      <ol>
        <li><strong>The camera.</strong> It sits at the waterline, so we are always treading water.</li>
        <li><strong>The score.</strong> John Williams teaches us that two notes mean danger, then leaves them out when two boys play a prank with a cardboard fin.</li>
        <li><strong>The barrels.</strong> They are yellow, cheerful, and moving much too fast.</li>
      </ol>
      <figure><img data-image-id="barrel"><figcaption>The most frightening prop of 1975.</figcaption></figure>
      <p>My favorite scene has no fin in it at all. Two men bait a hook with a holiday roast, and the shark drags half the pier out to sea. Then the wreckage stops, and slowly <em>turns around</em>. It is a few planks on a cable, and I have never heard a theater go so quiet.</p>
      <blockquote>Show a monster and we judge it. Hide it and we build our own.</blockquote>
      <p>Four years later, Ridley Scott kept his creature in the dark for all but a few minutes of <em>Alien</em>. By then the accident had become a method. Today any shark can be made to work, on time and from every angle, which is why I wish that one would break down now and then.</p>
      <figure data-title-id="alien-1979"></figure>`,
  },
  {
    title: 'How Miyazaki came out of retirement and won a second Oscar',
    tag: 'news',
    publishedHoursAgo: 170,
    titleSlugs: ['the-boy-and-the-heron-2023', 'spirited-away-2001', 'my-neighbor-totoro-1988'],
    bodyHtml: `
      <p>Hayao Miyazaki announced his retirement from features in 2013. In March 2024, at 83, he won the Academy Award for Best Animated Feature with <em>The Boy and the Heron</em>, 21 years after <em>Spirited Away</em> took the same prize. He attended neither ceremony.</p>
      <h2>One poster, no trailer</h2>
      <p><a href="https://www.ghibli.jp/">Studio Ghibli</a> spent about seven years on the film, then opened it in Japan in July 2023 with no synopsis, no cast list and a single drawing of a bird. Audiences came anyway. That December it opened at number one in North America, a first for the director.</p>
      <figure data-title-id="the-boy-and-the-heron-2023"></figure>
      <p>The story follows Mahito, who loses his mother in wartime Tokyo and is led into another world by a heron with very human teeth. Many viewers read the ending, in which <span data-spoiler="">the boy declines to inherit his granduncle’s crumbling kingdom</span>, as a message about the studio’s own future.</p>
      <h3>Where to start</h3>
      <ul>
        <li><strong>With children:</strong> <em>My Neighbor Totoro</em>, which has no villain and needs none.</li>
        <li><strong>With skeptics:</strong> <em>Spirited Away</em>. Give it until the train.</li>
        <li><strong>With the heron:</strong> last. It plays like a house with all the other films inside.</li>
      </ul>`,
  },
  {
    title: 'In defense of staying for the credits',
    tag: 'opinion',
    isByTestMember: true,
    titleSlugs: ['coco-2017'],
    bodyHtml: `
      <p>I don’t stay for a bonus scene. I stay because a film needs somewhere to land, and the parking lot is a terrible place for that.</p>
      <p>At the very end of <em>Coco</em>, the screen fills with photographs of people the crew had lost. By then there were <strong>four of us</strong> left in the theater.</p>`,
  },
];
