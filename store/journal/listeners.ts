import { appForegrounded } from '@/store/lifecycle/actions';
import type { AppStartListening } from '@/store/types';

export function registerJournalListeners(startListening: AppStartListening): void {
  // Only the first foreground of a process is a launch. A later one can be the return from the
  // share sheet, while the receiving app is still reading the file.
  startListening({
    actionCreator: appForegrounded,
    async effect(_action, { extra, unsubscribe }) {
      unsubscribe();
      await extra.fileExporter.deleteExportedFiles();
    },
  });
}
