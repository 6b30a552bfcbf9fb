import { createApiClient, type ApiClient } from '@/services/api/createApiClient';
import { listPageRecords } from '@/services/api/records';
import { sendRequest, type ApiFailure } from '@/services/api/sendRequest';
import { selectTimeZone } from '@/store/clock/selectors';
import { uploadFailed, uploadFinished, uploadStarted } from '@/store/outbox/actions';
import { getNextUpload } from '@/store/outbox/getNextUpload';
import { recordsReceived } from '@/store/records/actions';
import { selectProfile } from '@/store/records/selectors';
import { saveProfile } from '@/store/records/thunks';
import { sessionExpired } from '@/store/session/sessionSlice';
import { readSessionToken } from '@/store/session/sessionToken';
import type { AppThunk } from '@/store/types';

import { selectQueuedItems } from './selectors';
import { pagePulled, pullCompleted, syncFinished, syncStarted } from './syncSlice';
import { uploadItems } from './uploadItems';

export type SyncFailure = Pick<ApiFailure, 'status' | 'retryAfterMs'>;

/** Resolves to null on success, or when `signal` has aborted. */
type SyncStep = AppThunk<Promise<SyncFailure | null>>;

// After every await, each step checks `signal`, so that a late response writes nothing.

function drainOutbox(api: ApiClient, signal: AbortSignal): SyncStep {
  return async (dispatch, getState) => {
    while (true) {
      const items = getNextUpload(selectQueuedItems(getState()));
      if (items.length === 0) return null;
      dispatch(uploadStarted(items.map((item) => item.id)));
      const result = await uploadItems(api, items, signal);
      if (signal.aborted) return null;
      if (!result.ok) return result;
      dispatch(recordsReceived(result.data.records));
      dispatch(uploadFinished(result.data.refusals));
    }
  };
}

function setInitialHomeTimeZone(): AppThunk {
  return (dispatch, getState) => {
    if ('homeTimeZone' in selectProfile(getState()).fieldUpdatedAt) return;
    dispatch(saveProfile({ homeTimeZone: selectTimeZone(getState()) }, 'automatic'));
  };
}

function pullChanges(api: ApiClient, signal: AbortSignal): SyncStep {
  return async (dispatch, getState, { clock }) => {
    let hasMore = true;
    while (hasMore) {
      const params = { query: { since: getState().sync.cursor } };
      const result = await sendRequest(
        (requestSignal) => api.GET('/changes', { params, signal: requestSignal }),
        signal,
      );
      if (signal.aborted) return null;
      if (!result.ok) return result;
      const records = listPageRecords(result.data);
      dispatch(recordsReceived(records));
      dispatch(pagePulled({ cursor: result.data.cursor, recordCount: records.length }));
      hasMore = result.data.hasMore;
    }
    dispatch(setInitialHomeTimeZone());
    dispatch(pullCompleted(clock.getNow()));
    return null;
  };
}

function drainAndPull(signal: AbortSignal): SyncStep {
  return async (dispatch, _getState, { apiTransport, secureStorage }) => {
    const token = await readSessionToken(secureStorage);
    if (signal.aborted) return null;
    if (token === null) return { status: 401, retryAfterMs: null };
    const api = createApiClient(apiTransport, token);
    const drainFailure = await dispatch(drainOutbox(api, signal));
    // An item that always causes a 500 must not also keep other devices' changes away.
    if (drainFailure !== null && drainFailure.status !== 500) return drainFailure;
    const pullFailure = await dispatch(pullChanges(api, signal));
    return pullFailure ?? drainFailure;
  };
}

/** Drains the outbox, then pulls. Resolves to the failure that needs a retry, or to null. */
export function runSync(signal: AbortSignal): SyncStep {
  return async (dispatch, getState) => {
    dispatch(syncStarted());
    // An unreadable keychain or a malformed response is retried like a network error.
    const failure = await dispatch(drainAndPull(signal)).catch(() => ({
      status: null,
      retryAfterMs: null,
    }));
    if (signal.aborted) return null;

    if (getState().outbox.transient.inFlightIds.length > 0) dispatch(uploadFailed());
    const isUnauthorized = failure?.status === 401;
    if (isUnauthorized) dispatch(sessionExpired());
    dispatch(syncFinished({ hasFailed: failure !== null && !isUnauthorized }));
    return isUnauthorized ? null : failure;
  };
}
