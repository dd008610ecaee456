import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useDebouncedValue } from '@/components/useDebouncedValue';

const TOUCH_BLOCK_DURATION_MS = 500;

type RowShiftGuardProps = PropsWithChildren<{ rows: readonly { id: string }[] | undefined }>;

/** Ignores touches just after a row leaves, so that a double tap cannot also decide the next row. */
export function RowShiftGuard({ rows, children }: RowShiftGuardProps) {
  const previousRows = useDebouncedValue(rows, TOUCH_BLOCK_DURATION_MS);
  const rowIds = new Set(rows?.map(({ id }) => id));
  const hasRowLeft = previousRows?.some(({ id }) => !rowIds.has(id));

  return (
    <View
      style={{ pointerEvents: hasRowLeft ? 'none' : 'auto' }}
      className="-mx-gutter flex-1 px-gutter"
    >
      {children}
    </View>
  );
}
