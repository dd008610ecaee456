import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { createUploadRequest, type LocalFile, type UploadOptions } from '@/lib/api/uploadFile';

import { importKeys, writeListedImport } from './queries';

function writeImport(detail: Schemas['ImportDetail']): void {
  queryClient.setQueryData(importKeys.detail(detail.id), detail);
  writeListedImport(detail);
}

/** An import can change lists, ratings, averages, reviews and profiles, so nothing stays fresh. */
export function refetchImportedData(): Promise<void> {
  return queryClient.invalidateQueries();
}

export async function uploadImportFile(
  file: LocalFile,
  options: UploadOptions,
): Promise<Schemas['Import']> {
  const record = await unwrapResponse(
    api.POST('/imports', await createUploadRequest(file, options)),
  );
  writeListedImport(record);
  return record;
}

export async function updateImportOptions(
  id: string,
  body: Schemas['ImportOptions'],
): Promise<void> {
  writeImport(await unwrapResponse(api.PATCH('/imports/{id}', { params: { path: { id } }, body })));
  await queryClient.invalidateQueries({ queryKey: importKeys.notices(id) });
}

export async function confirmImport(id: string): Promise<void> {
  writeImport(
    await unwrapResponse(api.POST('/imports/{id}/confirm', { params: { path: { id } } })),
  );
}

export async function discardImport(id: string): Promise<void> {
  await unwrapResponse(api.DELETE('/imports/{id}', { params: { path: { id } } }));
  await queryClient.invalidateQueries({ queryKey: importKeys.list });
}

export async function chooseEntryTitle(
  id: string,
  body: { position: number; titleId: string | null },
): Promise<void> {
  const params = { path: { id } };
  writeImport(
    await unwrapResponse(api.POST('/imports/{id}/ambiguous-entries/resolve', { params, body })),
  );
  await refetchImportedData();
}

/** Accepts every offered film if `positions` is omitted. */
export async function acceptDiaryEntries(id: string, positions?: number[]): Promise<void> {
  const request = { params: { path: { id } }, body: { positions } };
  writeImport(await unwrapResponse(api.POST('/imports/{id}/diary-entries/accept', request)));
  await refetchImportedData();
}

export async function publishImportedReviews(id: string): Promise<void> {
  writeImport(
    await unwrapResponse(api.POST('/imports/{id}/reviews/publish', { params: { path: { id } } })),
  );
  void refetchImportedData();
}
