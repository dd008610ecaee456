import { api, unwrapResponse } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

import type { Decision } from './queries';

export function decideCase(id: string, action: Schemas['ModerationCaseAction']): Promise<Decision> {
  return unwrapResponse(
    api.POST('/moderation/cases/{id}/decisions', { params: { path: { id } }, body: { action } }),
  );
}

export function suspendUser(userId: string): Promise<Decision> {
  return unwrapResponse(api.POST('/moderation/suspensions', { body: { userId } }));
}

export function approveTitle(id: string): Promise<Decision> {
  return unwrapResponse(api.POST('/moderation/titles/{id}/approve', { params: { path: { id } } }));
}

export function mergeTitle(id: string, targetId: string): Promise<Decision> {
  return unwrapResponse(
    api.POST('/moderation/titles/{id}/merge', { params: { path: { id } }, body: { targetId } }),
  );
}

export function undoDecision(id: string): Promise<Decision> {
  return unwrapResponse(api.POST('/moderation/decisions/{id}/undo', { params: { path: { id } } }));
}
