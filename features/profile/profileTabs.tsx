import type { QueryKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { openNewArticle } from '@/features/article-editor/editorNavigation';
import { ArticleCard } from '@/features/articles/ArticleCard';
import { ArticleCardsSkeleton } from '@/features/articles/ArticleSkeletons';
import { articleKeys } from '@/features/articles/queries';
import { ListCard, ListCardSkeleton } from '@/features/custom-lists/ListCard';
import { listKeys } from '@/features/lists/queries';
import { reviewKeys } from '@/features/reviews/queries';
import { ReviewCard } from '@/features/reviews/ReviewCard';
import { ReviewListSkeleton } from '@/features/reviews/ReviewSkeletons';
import { openNewVideo } from '@/features/videos/actions';
import { videoKeys } from '@/features/videos/queries';
import { VideoCard } from '@/features/videos/VideoCard';
import { VideoCardSkeleton } from '@/features/videos/VideoSkeletons';
import { api, unwrapResponse } from '@/lib/api/client';
import type { Page } from '@/lib/api/pagination';
import type { Schemas } from '@/lib/api/types';
import type { profile as profileMessages } from '@/locales/en-US/profile';

import { MyArticlesRow } from './MyArticlesRow';

type PageRequest = { params: { query: { userId: string; cursor?: string } }; signal: AbortSignal };

interface ProfileTab<Item> {
  /** Selects the tab's text in `profile.tabs`. */
  name: keyof typeof profileMessages.tabs;
  icon: IconName;
  /** The key that the content's own feature invalidates after a write. */
  queryKeyPrefix: QueryKey;
  fetchPage(request: PageRequest): Promise<Page<Item>>;
  renderCard(item: Item): ReactElement;
  skeleton: ReactElement;
  /** The owner's action while the tab is empty. */
  createContent: () => void;
  /** Shown to the owner above the cards. */
  ownerHeader?: ReactElement;
}

const REVIEWS_TAB: ProfileTab<Schemas['ReviewSummary']> = {
  name: 'reviews',
  icon: 'star-outline',
  queryKeyPrefix: reviewKeys.lists,
  fetchPage: (request) => unwrapResponse(api.GET('/reviews', request)),
  renderCard: (review) => <ReviewCard review={review} variant="profile" />,
  skeleton: <ReviewListSkeleton variant="profile" />,
  createContent: () => router.navigate('/explore'),
};

const ARTICLES_TAB: ProfileTab<Schemas['ArticleSummary']> = {
  name: 'articles',
  icon: 'document-text-outline',
  queryKeyPrefix: articleKeys.lists,
  fetchPage: (request) => unwrapResponse(api.GET('/articles', request)),
  renderCard: (article) => <ArticleCard article={article} variant="profile" />,
  skeleton: <ArticleCardsSkeleton cardCount={3} />,
  createContent: openNewArticle,
  ownerHeader: <MyArticlesRow />,
};

const VIDEOS_TAB: ProfileTab<Schemas['Video']> = {
  name: 'videos',
  icon: 'videocam-outline',
  queryKeyPrefix: videoKeys.lists,
  fetchPage: (request) => unwrapResponse(api.GET('/videos', request)),
  renderCard: (video) => <VideoCard video={video} variant="profile" />,
  skeleton: <VideoCardSkeleton />,
  createContent: openNewVideo,
};

const LISTS_TAB: ProfileTab<Schemas['List']> = {
  name: 'lists',
  icon: 'albums-outline',
  queryKeyPrefix: listKeys.public,
  fetchPage: (request) => unwrapResponse(api.GET('/public-lists', request)),
  renderCard: (list) => <ListCard list={list} variant="profile" />,
  skeleton: <ListCardSkeleton />,
  createContent: () => router.navigate('/lists'),
};

type AnyProfileTab = ProfileTab<{ id: string }>;

export const PROFILE_TABS: readonly [AnyProfileTab, ...AnyProfileTab[]] = [
  REVIEWS_TAB,
  ARTICLES_TAB,
  VIDEOS_TAB,
  LISTS_TAB,
];
