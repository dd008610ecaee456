import type { EmbedSources, PageLabels } from '../protocol';
import { bodyField, labelField } from './elements';

const TITLE_CARD_HTML = '<img alt=""><header><cite></cite><small></small></header>';

let sources: EmbedSources = { imageUrls: {}, titleCards: {} };
let labels: Partial<PageLabels> = {};

function setImageUrl(image: HTMLImageElement | null, url: string | undefined): void {
  if (url && image?.getAttribute('src') !== url) image?.setAttribute('src', url);
}

function fillFigure(figure: HTMLElement): void {
  const image = figure.querySelector('img');
  const { titleId } = figure.dataset;
  if (!titleId) {
    setImageUrl(image, sources.imageUrls[image?.dataset.imageId ?? '']);
    return;
  }
  const titleCard = sources.titleCards[titleId];
  setImageUrl(image, titleCard?.posterUrl);
  figure.querySelector('cite')?.replaceChildren(titleCard?.name ?? labels.unknownTitle ?? '');
  figure.querySelector('small')?.replaceChildren(titleCard?.metadata ?? '');
}

function appendRemoveButton(figure: HTMLElement, label = ''): void {
  figure.appendChild(document.createElement('button')).setAttribute('aria-label', label);
}

/** Adds the picture, text and controls that the stored markup of `figure` leaves out. */
export function decorateFigure(figure: HTMLElement): void {
  figure.contentEditable = 'false';
  if (figure.dataset.titleId) {
    figure.innerHTML = TITLE_CARD_HTML;
    appendRemoveButton(figure, labels.removeTitleCard);
  } else {
    figure.querySelector('img')?.setAttribute('alt', '');
    const caption =
      figure.querySelector('figcaption') ??
      figure.appendChild(document.createElement('figcaption'));
    caption.contentEditable = 'plaintext-only';
    labelField(caption, labels.caption ?? '');
    appendRemoveButton(figure, labels.removeImage);
  }
  fillFigure(figure);
}

export function setEmbedLabels(pageLabels: PageLabels): void {
  labels = pageLabels;
}

/** Earlier sources are kept, because undo can restore an embed that the draft no longer lists. */
export function addEmbedSources({ imageUrls, titleCards }: EmbedSources): void {
  sources = {
    imageUrls: { ...sources.imageUrls, ...imageUrls },
    titleCards: { ...sources.titleCards, ...titleCards },
  };
  bodyField.querySelectorAll('figure').forEach(fillFigure);
}
