import { createAction } from '@reduxjs/toolkit';

import type { Refusal } from './OutboxItem';

/** The payload lists the ids of the items in the request. */
export const uploadStarted = createAction<string[]>('outbox/uploadStarted');

/** The server answered for every item in flight. The payload holds the refusals by item id. */
export const uploadFinished = createAction<Record<string, Refusal>>('outbox/uploadFinished');

/** The items in flight stay queued. */
export const uploadFailed = createAction('outbox/uploadFailed');

export const refusedItemsRequeued = createAction('outbox/refusedItemsRequeued');
