import { articleMutations } from '@/features/article-editor/mutations';
import { listMutations } from '@/features/lists/mutations';
import { reviewMutations } from '@/features/reviews/mutations';
import type { MutationDefinition } from '@/lib/offline/mutationDefinition';

/** Every kind of queued write. Each feature with a `mutations.ts` has one entry. */
const MUTATION_DEFINITIONS: MutationDefinition[] = [
  ...articleMutations,
  ...listMutations,
  ...reviewMutations,
];

/** Returns undefined for a `kind` that another version of the app stored. */
export function findMutationDefinition(kind: string): MutationDefinition | undefined {
  return MUTATION_DEFINITIONS.find((definition) => definition.kind === kind);
}
