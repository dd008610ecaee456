import { ArticleCard } from '@/features/articles/ArticleCard';
import { ListCard } from '@/features/custom-lists/ListCard';
import { ReviewCard } from '@/features/reviews/ReviewCard';
import type { Schemas } from '@/lib/api/types';

export function FeedCard({ item }: { item: Schemas['FeedItem'] }) {
  switch (item.type) {
    case 'review':
      return <ReviewCard review={item.content} variant="feed" />;
    case 'article':
      return <ArticleCard article={item.content} />;
    case 'list':
      return <ListCard list={item.content} />;
  }
}
