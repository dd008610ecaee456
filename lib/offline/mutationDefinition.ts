import type { QueryKey } from '@tanstack/react-query';

interface MutationHeaders {
  'idempotency-key': string;
  'client-id': string;
  'edit-age-ms': number;
}

/** One kind of queued write. `Payload` is JSON that sets values; it never toggles or increments. */
export interface MutationDefinition<Payload = unknown, Result = unknown> {
  /** Stored with each mutation. An incompatible change to `Payload` needs a new `kind`. */
  kind: string;
  sendRequest(payload: Payload, headers: MutationHeaders): Promise<Result>;
  /** The queries that `writeResult` updates. Their in-flight reads are cancelled first. */
  getAffectedQueryKeys(payload: Payload): QueryKey[];
  /** Writes the server's response to the query cache. */
  writeResult(result: Result, payload: Payload): void;
  /** Translated text for the pending edits sheet, such as a title's name and "Rate 4 stars". */
  describeEdit(payload: Payload): { subject: string; action: string };
  /** Names the record and fields written. A never-sent last entry with an equal key is replaced. */
  getCoalescingKey?(payload: Payload): string;
  /** Returns true when a newer edit won on the server, which keeps this one as failed. */
  isSuperseded?(result: Result, payload: Payload): boolean;
  /** Text that the user typed, which the pending edits sheet offers back after a failure. */
  getTypedText?(payload: Payload): string | undefined;
}

export interface QueuedMutation<Payload = unknown> {
  /** Sent as `Idempotency-Key`. */
  id: string;
  userId: string;
  sequenceNumber: number;
  kind: string;
  payload: Payload;
  /** Epoch milliseconds on the device clock. */
  createdAt: number;
  serverErrorCount: number;
  /** The error code that failed this mutation, or null while it is pending. */
  failureCode: string | null;
}

export function isMutationOfKind<Payload>(
  mutation: QueuedMutation,
  definition: MutationDefinition<Payload>,
): mutation is QueuedMutation<Payload> {
  return mutation.kind === definition.kind;
}
