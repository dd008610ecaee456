import type { Locale } from '../../locales.ts';
import type { Candidate } from './queries.ts';

const SCORE_WEIGHTS = { language: 3, genre: 2, recency: 2.5, engagement: 0.35 };
const LIKES_PER_COMMENT = 2;
const RECENCY_HALF_LIFE_MS = 3 * 24 * 60 * 60 * 1000;

/** Subtracted for each of the last `LOOKBACK_COUNT` ranked items with the same author or type. */
const REPEAT_PENALTIES = { author: 1.5, type: 0.6 };
const LOOKBACK_COUNT = 3;

interface ScoredCandidate {
  candidate: Candidate;
  score: number;
}

function computeScore(candidate: Candidate, locale: Locale, nowMs: number): number {
  const { language, genreAffinity, publishedAt, likeCount, commentCount } = candidate;
  const halfLifeCount = (nowMs - Date.parse(publishedAt)) / RECENCY_HALF_LIFE_MS;
  return (
    SCORE_WEIGHTS.language * Number(language === locale) +
    SCORE_WEIGHTS.genre * genreAffinity +
    SCORE_WEIGHTS.recency / 2 ** halfLifeCount +
    SCORE_WEIGHTS.engagement * Math.log1p(likeCount + LIKES_PER_COMMENT * commentCount)
  );
}

function applyPenalties({ candidate, score }: ScoredCandidate, previousItems: Candidate[]): number {
  let penalty = 0;
  for (const { userId, type } of previousItems) {
    if (userId === candidate.userId) penalty += REPEAT_PENALTIES.author;
    if (type === candidate.type) penalty += REPEAT_PENALTIES.type;
  }
  return score - penalty;
}

/** `entries` are in descending order of score, so the search ends at one that cannot win. */
function findBestIndex(entries: ScoredCandidate[], previousItems: Candidate[]): number {
  let best = { index: 0, score: -Infinity };
  for (const [index, entry] of entries.entries()) {
    if (entry.score <= best.score) break;
    const score = applyPenalties(entry, previousItems);
    if (score > best.score) best = { index, score };
  }
  return best.index;
}

/** Returns the ids by descending score, separating items of the same author or type. */
export function rankCandidates(candidates: Candidate[], locale: Locale): string[] {
  const nowMs = Date.now();
  const unranked = candidates
    .map((candidate) => ({ candidate, score: computeScore(candidate, locale, nowMs) }))
    .sort((left, right) => right.score - left.score);
  const ranked: Candidate[] = [];

  while (unranked.length > 0) {
    const [best] = unranked.splice(findBestIndex(unranked, ranked.slice(-LOOKBACK_COUNT)), 1);
    if (best) ranked.push(best.candidate);
  }
  return ranked.map((candidate) => candidate.id);
}
