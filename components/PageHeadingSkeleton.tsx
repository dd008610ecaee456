import { PageHeading } from './PageHeading';
import { Skeleton } from './Skeleton';

/** Has the height of a `PageHeading` whose subtitle is still loading. */
export function PageHeadingSkeleton({ title }: { title: string }) {
  return (
    <>
      <PageHeading title={title} />
      <Skeleton className="mb-3 h-3.5 w-3/5 rounded-md" />
    </>
  );
}
