import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';

import { readBody, type TestUser } from './users';

export function createComment(user: TestUser, body: Schemas['NewComment']) {
  return readBody(user.api.PUT('/comments/{id}', { params: { path: { id: randomUUID() } }, body }));
}

export async function likeContent(user: TestUser, id: string): Promise<void> {
  await user.api.PUT('/contents/{id}/like', { params: { path: { id } } });
}

/** Returns an array that collects each WebSocket frame that `page` sends or receives from now on. */
export function recordSocketFrames(page: Page): string[] {
  const frames: string[] = [];
  page.on('websocket', (webSocket) => {
    webSocket.on('framesent', ({ payload }) => frames.push(String(payload)));
    webSocket.on('framereceived', ({ payload }) => frames.push(String(payload)));
  });
  return frames;
}
