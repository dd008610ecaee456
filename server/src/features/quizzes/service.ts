import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { requireFound } from '../../http/HttpError.ts';
import type { Services } from '../../services.ts';
import { renderBackdrop } from '../artwork/renderArtwork.ts';
import { findQuiz, findQuizArtwork } from './queries.ts';
import type { Quiz } from './schemas.ts';

export async function requireQuiz(db: Queryable, viewer: Viewer, quizId: string): Promise<Quiz> {
  return requireFound(await findQuiz(db, viewer, quizId), `quizId=${quizId}`);
}

/** Renders the quiz's current cover unless it is cached, and returns its storage key. */
export async function ensureCoverFile(
  { db, storage }: Services,
  quizId: string,
  width: number,
): Promise<string> {
  const { artwork, version } = requireFound(await findQuizArtwork(db, quizId), `quizId=${quizId}`);
  const key = `artwork-cache/${quizId}/${version}-cover-${width}.webp`;
  if (!(await storage.hasFile(key))) {
    await storage.writeFile(key, await renderBackdrop({ artwork, width, hasGlyph: true }));
  }
  return key;
}
