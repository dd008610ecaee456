import type { Element, Parent } from 'hast';
import { rehype } from 'rehype';

import { createElement } from '../articles/markup/serializeMarkup.ts';
import type { Article } from '../articles/schemas.ts';
import type { TitleSummary } from '../titles/schemas.ts';

const processor = rehype().data('settings', { fragment: true }).freeze();

function listElements(parent: Parent): Element[] {
  return parent.children.flatMap((child) =>
    child.type === 'element' ? [child, ...listElements(child)] : [],
  );
}

function createTitleLink(title: TitleSummary): Element {
  const poster = createElement('img', [], { alt: '', src: `${title.posterUrl}?width=180` });
  const name = createElement('strong', [{ type: 'text', value: title.name }]);
  return createElement('a', [poster, name], {
    className: ['entry'],
    href: `/share/titles/${title.id}`,
  });
}

/** Turns the ids in an article's stored markup into images and links, and lets spoilers take a tap. */
export function renderArticleBody({ bodyHtml, bodyImages, bodyTitles }: Article): string {
  const root = processor.parse(bodyHtml);
  for (const element of listElements(root)) {
    const { dataImageId, dataTitleId, dataSpoiler } = element.properties;
    const image = bodyImages.find(({ id }) => id === dataImageId);
    const title = bodyTitles.find(({ id }) => id === dataTitleId);

    if (image)
      element.properties = { alt: '', loading: 'lazy', src: `${image.mediaUrl}?width=1280` };
    if (title) element.children = [createTitleLink(title)];
    if (dataSpoiler !== undefined)
      element.properties = { dataSpoiler, dataNosnippet: '', tabIndex: 0 };
  }
  return processor.stringify(root);
}
