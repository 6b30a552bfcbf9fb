import { useAppSelector } from '@/hooks/useStore';
import { selectSyncStatus } from '@/store/sync/selectors';

import { SYNC_APPEARANCES } from './syncAppearances';

export function useSyncStatusLabel(): string {
  return SYNC_APPEARANCES[useAppSelector(selectSyncStatus)].title;
}
