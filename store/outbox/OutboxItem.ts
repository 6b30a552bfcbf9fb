import type { RecordWrite } from '@/store/records/actions';

export interface Refusal {
  status: number;
  /** The request fields that the server named, such as `note`. */
  fieldNames: string[];
}

export type OutboxItem = RecordWrite & {
  /** Ascending in queue order. It assigns the item to a storage shard. */
  sequence: number;
  attempts: number;
  /** A refused item is out of the queue, and is stored only so that the user can retry it. */
  refusal: Refusal | null;
};

/** Identifies the record that `write` changes. */
export function getRecordKey(write: RecordWrite): string {
  return write.table === 'profile' ? write.table : `${write.table}/${write.payload.id}`;
}
