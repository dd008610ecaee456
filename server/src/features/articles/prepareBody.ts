import type { Queryable } from '../../db/query.ts';
import { retainOwnImages } from '../images/queries.ts';
import { getTitleIdsByAlias } from '../moderation/titleQueries.ts';
import type { Block } from './markup/blocks.ts';
import { countBodyCharacters, createExcerpt, estimateReadingMinutes } from './markup/bodyText.ts';
import { parseMarkup } from './markup/parseMarkup.ts';
import { serializeMarkup } from './markup/serializeMarkup.ts';

/** Sanitized markup and all that is derived from it. */
export interface PreparedBody {
  html: string;
  characterCount: number;
  excerpt: string;
  readingMinutes: number;
  imageIds: string[];
  titleIds: string[];
}

/** Keeps the caption of a removed image as a paragraph, so that no text is lost. */
function removeUnknownImages(blocks: Block[], imageIds: string[]): Block[] {
  return blocks.flatMap((block): Block[] => {
    if (block.type !== 'image' || imageIds.includes(block.imageId)) return [block];
    return block.runs.length > 0 ? [{ type: 'p', runs: block.runs }] : [];
  });
}

function listTitleIds(blocks: Block[]): string[] {
  return [...new Set(blocks.flatMap((block) => (block.type === 'titleCard' ? block.titleId : [])))];
}

/** A phone may send the card of a title that staff have since merged into another. */
async function resolveTitleCards(db: Queryable, blocks: Block[]): Promise<Block[]> {
  const titleIdsByAlias = await getTitleIdsByAlias(db, listTitleIds(blocks));
  return blocks.map((block) =>
    block.type === 'titleCard'
      ? { ...block, titleId: titleIdsByAlias.get(block.titleId) ?? block.titleId }
      : block,
  );
}

/** Sanitizes `bodyHtml`, keeping only the images that `userId` uploaded. */
export async function prepareBody(
  db: Queryable,
  userId: string,
  bodyHtml: string,
): Promise<PreparedBody> {
  const sentBlocks = parseMarkup(bodyHtml);
  const sentImageIds = sentBlocks.flatMap((block) => (block.type === 'image' ? block.imageId : []));
  const imageIds = await retainOwnImages(db, userId, sentImageIds);
  const blocks = await resolveTitleCards(db, removeUnknownImages(sentBlocks, imageIds));

  return {
    html: serializeMarkup(blocks),
    characterCount: countBodyCharacters(blocks),
    excerpt: createExcerpt(blocks),
    readingMinutes: estimateReadingMinutes(blocks),
    imageIds,
    titleIds: listTitleIds(blocks),
  };
}
