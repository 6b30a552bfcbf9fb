import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '@/hooks/useStore';
import type { JournalData } from '@/lib/journal/JournalData';
import { selectJournalData } from '@/store/journal/selectors';

/**
 * Keeps its last value while the screen is not focused, so that an edit on another screen does not
 * re-render it. Components below the screen take props and must not subscribe to the store.
 */
export function useJournalData(): JournalData {
  const isFocused = useIsFocused();
  return useAppSelector(selectJournalData, (previous, next) => !isFocused || previous === next);
}
