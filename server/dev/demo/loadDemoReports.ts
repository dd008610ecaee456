import { randomUUID } from 'node:crypto';

import { executeStatement } from '../../src/db/query.ts';
import { insertComment } from '../../src/features/comments/queries.ts';
import { insertContent, setContentPublic } from '../../src/features/contents/queries.ts';
import { lockOrCreateCase } from '../../src/features/moderation/caseQueries.ts';
import { decideCase } from '../../src/features/moderation/decisionService.ts';
import type { CaseAction } from '../../src/features/moderation/schemas.ts';
import type { NewReport, TargetKey } from '../../src/features/reports/schemas.ts';
import { submitReport } from '../../src/features/reports/service.ts';
import { updateUser } from '../../src/features/users/queries.ts';
import { createAccount } from '../../src/features/users/service.ts';
import type { Locale } from '../../src/locales.ts';
import type { DemoContext } from './demoContext.ts';
import { getTestUser, listGeneratedUsers } from './demoUsers.ts';
import { listPublicContents, type PublicContent } from './publicContents.ts';

interface DemoCase {
  locale: Locale;
  /** An existing demo content of this type, or a new user's comment, or else that user's profile. */
  target:
    PublicContent['type'] | { handle: string; displayName: string; bio?: string; comment?: string };
  reasons: NewReport['reason'][];
  ageHours: number;
  action?: CaseAction;
}

const DEMO_CASES: DemoCase[] = [
  {
    locale: 'en-US',
    target: {
      handle: 'hd_streams_4u',
      displayName: 'HD Streams',
      comment:
        'Why pay for a ticket?? Watch it FREE in 4K, no sign-up, at freeflix.example. New releases daily!!!',
    },
    reasons: ['spam', 'spam', 'spam', 'other', 'spam'],
    ageHours: 26,
  },
  { locale: 'en-US', target: 'review', reasons: ['spoiler', 'spoiler'], ageHours: 19 },
  {
    locale: 'pt-BR',
    target: {
      handle: 'critico_sincero',
      displayName: 'Crítico Sincero',
      comment: 'Que texto burro. Você não entende nada de cinema, apaga a conta e some daqui.',
    },
    reasons: ['abuse', 'abuse', 'abuse'],
    ageHours: 11,
  },
  { locale: 'es-419', target: 'article', reasons: ['spoiler'], ageHours: 7 },
  {
    locale: 'es-419',
    target: {
      handle: 'cuentas_baratas',
      displayName: 'Cuentas Baratas',
      bio: 'Vendo cuentas de streaming a mitad de precio. Escríbeme y paga por adelantado.',
    },
    reasons: ['spam', 'spam', 'other'],
    ageHours: 4,
  },
  { locale: 'en-US', target: 'video', reasons: ['other'], ageHours: 2 },
  { locale: 'pt-BR', target: 'list', reasons: ['spoiler'], ageHours: 1 },
  { locale: 'en-US', target: 'post', reasons: ['spoiler'], ageHours: 30, action: 'dismiss' },
  {
    locale: 'es-419',
    target: {
      handle: 'gana_desde_casa',
      displayName: 'Gana Desde Casa',
      comment: 'Gano 500 dólares al día viendo tráilers. Pregúntame cómo en dinerofacil.example',
    },
    reasons: ['spam', 'spam'],
    ageHours: 52,
    action: 'hide',
  },
  {
    locale: 'pt-BR',
    target: {
      handle: 'seguidores_ja',
      displayName: 'Seguidores Já',
      bio: 'Mil seguidores por R$ 10. Chama no privado.',
    },
    reasons: ['spam', 'spam'],
    ageHours: 75,
    action: 'hide',
  },
];

/** Returns null if `contents` has nothing to report or to comment on. */
async function createTarget(
  db: DemoContext['db'],
  contents: PublicContent[],
  { locale, target }: DemoCase,
): Promise<TargetKey | null> {
  const contentType = typeof target === 'string' ? target : 'review';
  const content = contents.find(
    ({ type, language }) => type === contentType && language === locale,
  );
  if (!content) return null;
  if (typeof target === 'string') return { targetType: target, targetId: content.id };

  const userId = await createAccount(db, {
    ...target,
    locale,
    email: `${target.handle}@demo.platea.test`,
  });
  await updateUser(db, userId, { bio: target.bio });
  if (!target.comment) return { targetType: 'profile', targetId: userId };

  const id = randomUUID();
  await insertContent(db, { id, type: 'comment', userId, language: locale });
  await setContentPublic(db, id, true);
  await insertComment(db, { id, parentId: content.id, body: target.comment });
  return { targetType: 'comment', targetId: id };
}

async function backdateCase(
  db: DemoContext['db'],
  caseId: string,
  ageHours: number,
): Promise<void> {
  await executeStatement(
    db,
    `WITH case_update AS (
       UPDATE moderation_cases SET opened_at = opened_at - $2::interval WHERE id = $1 RETURNING target_id
     ), comment_update AS (
       UPDATE comments SET created_at = created_at - $2::interval FROM case_update WHERE id = target_id
     )
     UPDATE moderation_decisions
        SET created_at = created_at - $2::interval, previous_opened_at = previous_opened_at - $2::interval
      WHERE case_id = $1`,
    [caseId, `${ageHours} hours`],
  );
}

/** Gives the staff login a queue and a log. The test logins neither report nor are reported. */
export async function loadDemoReports({ db, users }: DemoContext): Promise<void> {
  const staff = getTestUser(users, 'staff');
  const members = listGeneratedUsers(users);
  const contents = (await listPublicContents(db)).filter(({ userId }) =>
    members.some(({ id }) => id === userId),
  );

  for (const demoCase of DEMO_CASES) {
    const target = await createTarget(db, contents, demoCase);
    if (!target) continue;

    const authorId = contents.find(({ id }) => id === target.targetId)?.userId;
    const reporters = members.filter(
      ({ id, locale }) => locale === demoCase.locale && id !== authorId,
    );
    for (const [index, reason] of demoCase.reasons.entries()) {
      const reporter = reporters[index];
      if (reporter) await submitReport(db, reporter.id, { ...target, reason });
    }
    const { id: caseId } = await lockOrCreateCase(db, target);
    if (demoCase.action) await decideCase(db, staff.id, caseId, demoCase.action);
    await backdateCase(db, caseId, demoCase.ageHours);
  }
}
