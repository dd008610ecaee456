import type { Router } from 'express';

import { accountRouter } from './features/accounts/routes.ts';
import { addedTitleRouter } from './features/added-titles/routes.ts';
import { articleAuthorRouter } from './features/articles/authorRoutes.ts';
import { articleRouter } from './features/articles/routes.ts';
import { artworkRouter } from './features/artwork/routes.ts';
import { authRouter } from './features/auth/routes.ts';
import { blockRouter } from './features/blocks/routes.ts';
import { cityRouter } from './features/cities/routes.ts';
import { commentRouter } from './features/comments/routes.ts';
import { membershipRouter } from './features/communities/memberRoutes.ts';
import { communityRouter } from './features/communities/routes.ts';
import { exportRouter } from './features/exports/routes.ts';
import { feedRouter } from './features/feed/routes.ts';
import { followRouter } from './features/follows/routes.ts';
import { friendRouter } from './features/friends/routes.ts';
import { healthRouter } from './features/health/routes.ts';
import { imageRouter } from './features/images/routes.ts';
import { importRouter } from './features/imports/routes.ts';
import { importSummaryRouter } from './features/imports/summaryRoutes.ts';
import { likeRouter } from './features/likes/routes.ts';
import { listingRouter } from './features/listings/routes.ts';
import { customListRouter } from './features/lists/customListRoutes.ts';
import { listItemRouter } from './features/lists/itemRoutes.ts';
import { listRouter } from './features/lists/routes.ts';
import { moderationRouter } from './features/moderation/routes.ts';
import { titleModerationRouter } from './features/moderation/titleRoutes.ts';
import { notificationRouter } from './features/notifications/routes.ts';
import { personRouter } from './features/people/routes.ts';
import { postRouter } from './features/posts/routes.ts';
import { profileRouter } from './features/profiles/routes.ts';
import { quizAttemptRouter } from './features/quizzes/attemptRoutes.ts';
import { quizRouter } from './features/quizzes/routes.ts';
import { ratingRouter } from './features/ratings/routes.ts';
import { reportRouter } from './features/reports/routes.ts';
import { reviewDraftRouter } from './features/reviews/draftRoutes.ts';
import { reviewRouter } from './features/reviews/routes.ts';
import { searchRouter } from './features/search/routes.ts';
import { sharePageRouter } from './features/share-pages/routes.ts';
import { suggestionRouter } from './features/suggestions/routes.ts';
import { titleBrowseRouter } from './features/title-browse/routes.ts';
import { titleSearchRouter } from './features/title-search/routes.ts';
import { titleRouter } from './features/titles/routes.ts';
import { trendRouter } from './features/trends/routes.ts';
import { userRouter } from './features/users/routes.ts';
import { videoRouter } from './features/videos/routes.ts';

/** Express tries these in order, so the most requested come first. */
export const routers: Router[] = [
  titleRouter,
  titleSearchRouter,
  listItemRouter,
  ratingRouter,
  feedRouter,
  listRouter,
  artworkRouter,
  healthRouter,
  accountRouter,
  addedTitleRouter,
  articleAuthorRouter,
  articleRouter,
  authRouter,
  blockRouter,
  cityRouter,
  commentRouter,
  communityRouter,
  customListRouter,
  exportRouter,
  followRouter,
  friendRouter,
  imageRouter,
  importRouter,
  importSummaryRouter,
  likeRouter,
  listingRouter,
  membershipRouter,
  moderationRouter,
  notificationRouter,
  personRouter,
  postRouter,
  profileRouter,
  quizAttemptRouter,
  quizRouter,
  reportRouter,
  reviewDraftRouter,
  reviewRouter,
  searchRouter,
  sharePageRouter,
  suggestionRouter,
  titleBrowseRouter,
  titleModerationRouter,
  trendRouter,
  userRouter,
  videoRouter,
];
