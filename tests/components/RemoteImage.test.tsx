import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { RemoteImage } from '@/components/RemoteImage';

function renderImage() {
  render(<RemoteImage path="https://example.com/poster.webp" displayWidth={100} label="Poster" />);
  return screen.getByLabelText('Poster');
}

function restoreConnection(): void {
  act(() => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
  });
}

it('mounts a failed image again when the connection returns', () => {
  const image = renderImage();
  fireEvent(image, 'error', { nativeEvent: { error: 'offline' } });

  restoreConnection();

  expect(screen.getByLabelText('Poster')).not.toBe(image);
});

it('keeps an image that has not failed when the connection returns', () => {
  const image = renderImage();

  restoreConnection();

  expect(screen.getByLabelText('Poster')).toBe(image);
});
