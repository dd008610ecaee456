import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { DeferredContent } from '@/components/DeferredContent';

function MountListener({ name, onMount }: { name: string; onMount: (name: string) => void }) {
  useLayoutEffect(() => onMount(name), [name, onMount]);
  return null;
}

it('mounts its children after the content that follows it', () => {
  const onMount = jest.fn();

  render(
    <>
      <DeferredContent>
        <MountListener name="deferred" onMount={onMount} />
      </DeferredContent>
      <MountListener name="sibling" onMount={onMount} />
    </>,
  );

  expect(onMount.mock.calls).toEqual([['sibling'], ['deferred']]);
});
