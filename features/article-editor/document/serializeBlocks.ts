import type { Block, Marks, TextRun } from './model';

/** Outermost first, so that a spoiler or link with mixed formatting stays one element. */
const MARK_ORDER = ['spoiler', 'href', 'bold', 'italic', 'underline', 'strikethrough'] as const;
const MARK_TAGS = { bold: 'strong', italic: 'em', underline: 'u', strikethrough: 's' };

function escapeText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function escapeAttribute(value: string): string {
  return escapeText(value).replaceAll('"', '&quot;');
}

function groupAdjacentItems<Item, Key>(items: Item[], getKey: (item: Item) => Key) {
  const groups: { key: Key; items: Item[] }[] = [];
  for (const item of items) {
    const key = getKey(item);
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.key === key) lastGroup.items.push(item);
    else groups.push({ key, items: [item] });
  }
  return groups;
}

function wrapInMark(html: string, markName: keyof Marks, value: string | boolean): string {
  if (!value) return html;
  if (markName === 'href') return `<a href="${escapeAttribute(String(value))}">${html}</a>`;
  if (markName === 'spoiler') return `<span data-spoiler="">${html}</span>`;
  return `<${MARK_TAGS[markName]}>${html}</${MARK_TAGS[markName]}>`;
}

function serializeRuns(runs: TextRun[], markIndex = 0): string {
  const markName = MARK_ORDER[markIndex];
  if (!markName) return runs.map((run) => escapeText(run.text).replaceAll('\n', '<br>')).join('');

  return groupAdjacentItems(runs, (run) => run.marks[markName] ?? false)
    .map(({ key, items }) => wrapInMark(serializeRuns(items, markIndex + 1), markName, key))
    .join('');
}

function serializeBlock(block: Block): string {
  switch (block.type) {
    case 'divider':
      return '<hr>';
    case 'image': {
      const caption = block.caption && `<figcaption>${escapeText(block.caption)}</figcaption>`;
      return `<figure><img data-image-id="${escapeAttribute(block.imageId)}">${caption}</figure>`;
    }
    case 'titleCard':
      return `<figure data-title-id="${escapeAttribute(block.titleId)}"></figure>`;
    case 'ul':
    case 'ol':
      return `<li>${serializeRuns(block.runs)}</li>`;
    default:
      return `<${block.type}>${serializeRuns(block.runs)}</${block.type}>`;
  }
}

/** Returns `blocks` in the markup that the server stores. */
export function serializeBlocks(blocks: Block[]): string {
  return groupAdjacentItems(blocks, (block) => block.type)
    .map(({ key: type, items }) => {
      const html = items.map(serializeBlock).join('');
      return type === 'ul' || type === 'ol' ? `<${type}>${html}</${type}>` : html;
    })
    .join('');
}
