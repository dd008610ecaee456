import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { joinMetadata } from '@/components/joinMetadata';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TitleRow } from '@/components/TitleRow';
import { getCommentsPath } from '@/features/comments/getCommentsPath';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { isUnavailableError } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CaseButtons } from './CaseButtons';
import { CaseDetailsSkeleton } from './CaseSkeletons';
import { CaseStatus } from './CaseStatus';
import { getCaseQueryOptions } from './queries';
import { StaffGuard } from './StaffGuard';
import { TargetContent } from './TargetContent';

type CaseProps = { moderationCase: Schemas['ModerationCase'] };

function StateNotice({ moderationCase: { openedAt, isHidden, isAutoHidden } }: CaseProps) {
  const { t } = useTranslation();

  if (isAutoHidden)
    return <Notice tone="accent" message={t('moderation.cases.autoHiddenNotice')} />;
  if (openedAt !== null) return null;
  return (
    <Notice
      icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
      message={t(isHidden ? 'moderation.cases.hiddenNotice' : 'moderation.cases.visibleNotice')}
    />
  );
}

function CaseDetails({ moderationCase }: CaseProps) {
  const { t } = useTranslation();
  const { author, isAuthorSuspended, parent, titles, targetType } = moderationCase;

  return (
    <View className="gap-4 pt-2">
      <CaseStatus moderationCase={moderationCase} />
      <StateNotice moderationCase={moderationCase} />
      <Divider />
      <AuthorByline
        author={author}
        subtitle={joinMetadata([
          author && `@${author.handle}`,
          isAuthorSuspended && t('moderation.outcomes.suspend'),
        ])}
      />
      <TargetContent moderationCase={moderationCase} />
      <View className="border-t border-divider pt-2">
        {titles.map((title) => (
          <TitleRow key={title.id} title={title} />
        ))}
        {parent && (
          <MenuRow
            icon="chatbubbles-outline"
            label={t('moderation.cases.openThread')}
            onPress={() => router.push(getCommentsPath(parent.type, parent.id))}
          />
        )}
        {author && !isAuthorSuspended && targetType !== 'profile' && (
          <MenuRow
            isDestructive
            icon="person-remove-outline"
            label={t('moderation.suspension.action')}
            onPress={() => router.push(`/sheets/suspend/${author.id}`)}
          />
        )}
      </View>
    </View>
  );
}

function CaseLayout({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getCaseQueryOptions(caseId));
  const openCase =
    query.data?.openedAt && !isUnavailableError(query.error) ? query.data : undefined;

  return (
    <ScreenLayout
      isScrollable
      header={<ScreenHeader title={t('moderation.heading')} />}
      footer={openCase && <CaseButtons moderationCase={openCase} size="large" />}
    >
      <QueryView query={query} skeleton={<CaseDetailsSkeleton />}>
        {(moderationCase) => <CaseDetails moderationCase={moderationCase} />}
      </QueryView>
    </ScreenLayout>
  );
}

export function CaseScreen({ caseId }: { caseId: string }) {
  return (
    <StaffGuard>
      <CaseLayout caseId={caseId} />
    </StaffGuard>
  );
}
