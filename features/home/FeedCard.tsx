import { ArticleCard } from '@/features/articles/ArticleCard';
import { ListCard } from '@/features/custom-lists/ListCard';
import { ReviewCard } from '@/features/reviews/ReviewCard';
import { VideoCard } from '@/features/videos/VideoCard';
import type { Schemas } from '@/lib/api/types';

export function FeedCard({ item }: { item: Schemas['FeedItem'] }) {
  switch (item.type) {
    case 'review':
      return <ReviewCard review={item.content} variant="feed" />;
    case 'article':
      return <ArticleCard article={item.content} />;
    case 'video':
      return <VideoCard video={item.content} />;
    case 'list':
      return <ListCard list={item.content} />;
  }
}
