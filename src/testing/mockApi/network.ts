import type { api, ErrorCode } from '@/api/generated';

import { flushPendingWork } from '../clock';

export type OperationId = keyof typeof api.endpoints;

function createNetwork() {
  return {
    isOnline: true,
    /** The requests that reached the server, oldest first. */
    requestLog: [] as OperationId[],
    failures: new Map<OperationId, { code: ErrorCode; retryAfterSeconds?: number }>(),
    droppedResponses: new Set<OperationId>(),
    heldResponses: new Map<OperationId, Promise<void>>(),
  };
}

export const network = createNetwork();

export function resetNetwork(): void {
  Object.assign(network, createNetwork());
}

export function countRequests(operationId: OperationId): number {
  return network.requestLog.filter(loggedId => loggedId === operationId).length;
}

/** The server answers with the error `code`, and changes nothing. */
export function failRequests(
  operationId: OperationId,
  code: ErrorCode,
  retryAfterSeconds?: number,
): void {
  network.failures.set(operationId, { code, retryAfterSeconds });
}

/** The server handles each request, and the app sees a network error. */
export function dropResponses(operationId: OperationId): void {
  network.droppedResponses.add(operationId);
}

/** The server handles each request at once. The returned function delivers the responses. */
export function holdResponses(operationId: OperationId): () => Promise<void> {
  let release: () => void;
  network.heldResponses.set(operationId, new Promise(resolve => (release = resolve)));
  return () => {
    network.heldResponses.delete(operationId);
    release();
    return flushPendingWork();
  };
}

/** Later requests succeed. Responses that are already held stay held. */
export function clearFaults(): void {
  network.failures.clear();
  network.droppedResponses.clear();
  network.heldResponses.clear();
}
