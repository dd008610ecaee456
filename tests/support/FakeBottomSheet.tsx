import { useImperativeHandle, type ReactNode, type Ref } from 'react';

interface FakeBottomSheetProps {
  ref: Ref<{ close(): void; forceClose(): void }>;
  children: ReactNode;
  onClose: () => void;
}

/** Closes without an animation. The library's own mock never calls `onClose`. */
export function FakeBottomSheet({ ref, children, onClose }: FakeBottomSheetProps) {
  useImperativeHandle(ref, () => ({ close: onClose, forceClose: onClose }));
  return children;
}
