import { selectProfile } from '@/store/records/selectors';
import type { RootState } from '@/store/types';

export function selectEnabledConditions(state: RootState): string[] {
  return selectProfile(state).enabledConditions;
}
