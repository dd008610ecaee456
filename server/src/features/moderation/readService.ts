// Hidden content and suspended users have no public media, so every URL that staff get is signed.
import type { Viewer } from '../../http/access.ts';
import { requireFound } from '../../http/HttpError.ts';
import type { Page, PageRequest, TimeCursor } from '../../http/pagination.ts';
import { signUrl } from '../../http/signedUrls.ts';
import type { Services } from '../../services.ts';
import { signImage } from '../images/service.ts';
import { findDecision } from './decisionQueries.ts';
import { findCase, listOpenCases } from './queueQueries.ts';
import type { CaseDetail, CaseSummary, Decision } from './schemas.ts';

function signAuthorAvatar<Item extends Pick<Decision, 'author'>>(secret: string, item: Item): Item {
  if (!item.author?.avatarUrl) return item;
  return { ...item, author: { ...item.author, avatarUrl: signUrl(secret, item.author.avatarUrl) } };
}

function signCaseMedia<Summary extends CaseSummary>(secret: string, summary: Summary): Summary {
  return {
    ...signAuthorAvatar(secret, summary),
    imageUrl: summary.imageUrl && signUrl(secret, summary.imageUrl),
    videoUrl: summary.videoUrl && signUrl(secret, summary.videoUrl),
  };
}

export function signDecisionPage(secret: string, page: Page<Decision>): Page<Decision> {
  return { ...page, items: page.items.map((decision) => signAuthorAvatar(secret, decision)) };
}

export async function getQueuePage(
  { db, secret }: Services,
  viewer: Viewer,
  pageRequest: PageRequest<TimeCursor>,
): Promise<Page<CaseSummary>> {
  const page = await listOpenCases(db, viewer, pageRequest);
  return { ...page, items: page.items.map((summary) => signCaseMedia(secret, summary)) };
}

export async function getCase(
  { db, secret }: Services,
  viewer: Viewer,
  caseId: string,
): Promise<CaseDetail> {
  const detail = requireFound(await findCase(db, viewer, caseId), `caseId=${caseId}`);
  const bodyImages = detail.bodyImages.map((image) => signImage(secret, image));
  return { ...signCaseMedia(secret, detail), bodyImages };
}

export async function getDecision(
  { db, secret }: Services,
  viewer: Viewer,
  decisionId: string,
): Promise<Decision> {
  const decision = await findDecision(db, viewer, decisionId);
  return signAuthorAvatar(secret, requireFound(decision, `decisionId=${decisionId}`));
}
