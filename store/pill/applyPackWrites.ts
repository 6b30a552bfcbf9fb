import type { PackWrite } from '@/lib/pill/types';
import { savePack } from '@/store/records/thunks';
import type { AppThunk } from '@/store/types';

export function applyPackWrites(writes: PackWrite[]): AppThunk {
  return (dispatch) => {
    for (const { id, changes, origin } of writes) dispatch(savePack(id, changes, origin));
  };
}
