/** In the order in which their elements nest, outermost first. */
export const INLINE_FORMATS = ['spoiler', 'link', 'strong', 'em', 'u', 's'] as const;
export type InlineFormat = (typeof INLINE_FORMATS)[number];

/** Stands for `<br>` in a run's text. */
export const LINE_BREAK = '\n';

/** Each format that applies. The value of `link` is its URL; that of the others is empty. */
export type Formats = Partial<Record<InlineFormat, string>>;

export interface TextRun {
  text: string;
  formats: Formats;
}

/** A `ul` or `ol` block is one item; adjacent items of one type form a list. */
export type TextBlockType = 'p' | 'h2' | 'h3' | 'blockquote' | 'ul' | 'ol';

/** An image's runs are its caption. A divider and a title card have none. */
export type Block = { runs: TextRun[] } & (
  | { type: TextBlockType | 'hr' }
  | { type: 'image'; imageId: string }
  | { type: 'titleCard'; titleId: string }
);

/** Splits `items` into the longest sequences of neighbors for which `areEqual` holds. */
export function groupAdjacent<Item>(
  items: Item[],
  areEqual: (left: Item, right: Item) => boolean,
): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && areEqual(group[0], item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

export function joinText(runs: TextRun[]): string {
  return runs.map((run) => run.text).join('');
}
