import { createApiClient } from '@/services/api/createApiClient';
import { sendRequest, type ApiResult } from '@/services/api/sendRequest';
import type { AppThunk } from '@/store/types';

import {
  toRequestFailure,
  type AuthResult,
  type DeleteAccountResult,
  type PasswordResetRequestResult,
  type Session,
} from './results';
import { selectUser } from './selectors';
import { sessionExpired, signedIn } from './sessionSlice';
import { readSessionToken, writeSessionToken } from './sessionToken';
import { wipeLocalData } from './wipeLocalData';

export interface Credentials {
  email: string;
  password: string;
}

type AuthThunk = AppThunk<Promise<AuthResult>>;

function startSession({ token, user: { id, email, createdAt } }: Session): AuthThunk {
  return async (dispatch, _getState, { secureStorage }) => {
    try {
      await writeSessionToken(secureStorage, token);
    } catch {
      return { status: 'storageError' };
    }
    dispatch(signedIn({ id, email, createdAt }));
    return { status: 'signedIn' };
  };
}

/** `resultsByStatus` holds the result for each HTTP status that is specific to the route. */
function completeAuthentication(
  result: ApiResult<Session>,
  resultsByStatus: Record<number, AuthResult>,
): AuthThunk {
  return async (dispatch, getState) => {
    if (!result.ok) return resultsByStatus[result.status ?? 0] ?? toRequestFailure(result);
    const storedUser = selectUser(getState());
    if (storedUser !== null && storedUser.id !== result.data.user.id) {
      return { status: 'differentUser', session: result.data };
    }
    return dispatch(startSession(result.data));
  };
}

/** Revokes `token` if the server is reachable. Otherwise it expires unused. */
function revokeToken(token: string): AppThunk {
  return (_dispatch, _getState, { apiTransport, effectTracker }) => {
    const api = createApiClient(apiTransport, token);
    effectTracker.track(sendRequest((signal) => api.POST('/auth/logout', { signal })));
  };
}

export function register(body: Credentials): AuthThunk {
  return async (dispatch, _getState, { apiTransport }) => {
    const api = createApiClient(apiTransport);
    const result = await sendRequest((signal) => api.POST('/auth/register', { body, signal }));
    return dispatch(completeAuthentication(result, { 409: { status: 'emailTaken' } }));
  };
}

export function signIn(body: Credentials): AuthThunk {
  return async (dispatch, _getState, { apiTransport }) => {
    const api = createApiClient(apiTransport);
    const result = await sendRequest((signal) => api.POST('/auth/login', { body, signal }));
    return dispatch(completeAuthentication(result, { 401: { status: 'invalidCredentials' } }));
  };
}

export function requestPasswordReset(email: string): AppThunk<Promise<PasswordResetRequestResult>> {
  return async (_dispatch, _getState, { apiTransport }) => {
    const api = createApiClient(apiTransport);
    const body = { email };
    const result = await sendRequest((signal) => api.POST('/auth/forgot', { body, signal }));
    return result.ok ? { status: 'sent' } : toRequestFailure(result);
  };
}

/** Sets the new password and signs in. */
export function resetPassword(body: Credentials & { code: string }): AuthThunk {
  return async (dispatch, _getState, { apiTransport }) => {
    const api = createApiClient(apiTransport);
    const result = await sendRequest((signal) => api.POST('/auth/reset', { body, signal }));
    return dispatch(completeAuthentication(result, { 400: { status: 'invalidCode' } }));
  };
}

/** Erases the previous user's data, then signs in with the `session` of a `differentUser` result. */
export function confirmAccountSwitch(session: Session): AuthThunk {
  return async (dispatch) => {
    const isErased = await dispatch(wipeLocalData());
    return isErased ? dispatch(startSession(session)) : { status: 'storageError' };
  };
}

export function cancelAccountSwitch(session: Session): AppThunk {
  return revokeToken(session.token);
}

/** Works offline. Unsynced changes are lost, so the caller warns about them first. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    const token = await readSessionToken(secureStorage).catch(() => null);
    await dispatch(wipeLocalData());
    if (token !== null) dispatch(revokeToken(token));
  };
}

/** Wipes the device only after the server has confirmed the deletion. */
export function deleteAccount(): AppThunk<Promise<DeleteAccountResult>> {
  return async (dispatch, _getState, { apiTransport, secureStorage }) => {
    const result = await sendRequest(async (signal) => {
      const token = await readSessionToken(secureStorage);
      return createApiClient(apiTransport, token ?? undefined).DELETE('/account', { signal });
    });
    if (result.ok) {
      await dispatch(wipeLocalData());
      return { status: 'deleted' };
    }
    if (result.status !== 401) return toRequestFailure(result);
    dispatch(sessionExpired());
    return { status: 'sessionExpired' };
  };
}
