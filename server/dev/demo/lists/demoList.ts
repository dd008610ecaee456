import type { NewList } from '../../../src/features/lists/schemas.ts';

export interface DemoList extends NewList {
  /** The items in order: each title's catalog slug and its note. */
  notesBySlug: Record<string, string>;
}
