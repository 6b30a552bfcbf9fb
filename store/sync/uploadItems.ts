import type { TableRecord } from '@/lib/records/tables';
import type { Entry } from '@/lib/records/types';
import type { ApiClient } from '@/services/api/createApiClient';
import { toDose, toEntry, toPack, toProfile } from '@/services/api/records';
import {
  sendRequest,
  type ApiResult,
  type ClientResult,
  type FieldError,
} from '@/services/api/sendRequest';
import type { OutboxItem, Refusal } from '@/store/outbox/OutboxItem';

export interface UploadResponse {
  records: TableRecord[];
  /** By outbox item id. */
  refusals: Record<string, Refusal>;
}

const NON_REFUSAL_STATUSES = [401, 408, 429];

function isRefusalStatus(status: number | null): status is number {
  return status !== null && status >= 400 && status < 500 && !NON_REFUSAL_STATUSES.includes(status);
}

function createRefusal(status: number, fieldErrors: FieldError[] = []): Refusal {
  return { status, fieldNames: fieldErrors.map(({ field }) => field) };
}

async function uploadItem(
  api: ApiClient,
  item: OutboxItem,
  cancelSignal: AbortSignal,
): Promise<ApiResult<UploadResponse>> {
  async function sendRecord<Data>(
    callApi: (signal: AbortSignal) => Promise<ClientResult<Data>>,
    toRecord: (data: Data) => TableRecord,
  ): Promise<ApiResult<UploadResponse>> {
    const result = await sendRequest(callApi, cancelSignal);
    return result.ok
      ? { ok: true, data: { records: [toRecord(result.data)], refusals: {} } }
      : result;
  }

  if (item.table === 'profile') {
    return sendRecord((signal) => api.PUT('/profile', { body: item.payload, signal }), toProfile);
  }
  const params = { path: { id: item.payload.id } };
  if (item.table === 'packs') {
    return sendRecord(
      (signal) => api.PUT('/packs/{id}', { params, body: item.payload, signal }),
      toPack,
    );
  }
  if (item.table === 'doses') {
    return sendRecord(
      (signal) => api.PUT('/doses/{id}', { params, body: item.payload, signal }),
      toDose,
    );
  }
  const body = item.payload;
  if (item.op === 'upsert') {
    return sendRecord((signal) => api.PUT('/entries/{id}', { params, body, signal }), toEntry);
  }
  const query = { updatedAt: body.updatedAt, date: body.date };
  return sendRecord(
    (signal) => api.DELETE('/entries/{id}', { params: { ...params, query }, signal }),
    toEntry,
  );
}

async function uploadBatch(
  api: ApiClient,
  items: OutboxItem[],
  cancelSignal: AbortSignal,
): Promise<ApiResult<UploadResponse>> {
  const body = { entries: items.map((item) => item.payload as Entry) };
  const result = await sendRequest(
    (signal) => api.POST('/entries/batch', { body, signal }),
    cancelSignal,
  );
  if (!result.ok) return result;

  const response: UploadResponse = { records: [], refusals: {} };
  items.forEach((item, index) => {
    const itemResult = result.data.results[index];
    if (itemResult === undefined) throw new RangeError(`results has no element at index ${index}`);
    const { entry, status, error } = itemResult;
    if (entry) response.records.push(toEntry(entry));
    else response.refusals[item.id] = createRefusal(status, error?.fieldErrors);
  });
  return { ok: true, data: response };
}

/** Sends `items`, as `getNextUpload` returns them, in one request. A refusal is an `ok` result. */
export async function uploadItems(
  api: ApiClient,
  items: OutboxItem[],
  cancelSignal: AbortSignal,
): Promise<ApiResult<UploadResponse>> {
  const onlyItem = items.length === 1 ? items[0] : undefined;
  const result = await (onlyItem
    ? uploadItem(api, onlyItem, cancelSignal)
    : uploadBatch(api, items, cancelSignal));
  if (result.ok || !isRefusalStatus(result.status)) return result;

  const refusal = createRefusal(result.status, result.fieldErrors);
  const refusals = Object.fromEntries(items.map((item) => [item.id, refusal]));
  return { ok: true, data: { records: [], refusals } };
}
