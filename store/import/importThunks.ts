import { createImportPreview, type ImportPreview } from '@/lib/import/createImportPreview';
import { checkFileMetadata } from '@/lib/import/fileChecks';
import { ImportError } from '@/lib/import/ImportError';
import { parseImportFile } from '@/lib/import/parseImportFile';
import { overlapsEarlierImport, planEntryImport } from '@/lib/import/planEntryImport';
import { planPackImport } from '@/lib/import/planPackImport';
import type { ImportedEntry, ImportedPack, ParsedImport } from '@/lib/import/types';
import type { PickedFile } from '@/services/filePicker/FilePicker';
import { selectToday } from '@/store/clock/selectors';
import { refreshClock } from '@/store/clock/thunks';
import { persistState } from '@/store/persistence/thunks';
import { selectPillData } from '@/store/pill/selectors';
import { selectEntriesByMonth } from '@/store/records/selectors';
import { saveDoses, saveEntries, savePack } from '@/store/records/thunks';
import { selectUser } from '@/store/session/selectors';
import type { AppThunk } from '@/store/types';

// A chunk is written synchronously, so its size bounds how long the UI waits.
const ENTRIES_PER_CHUNK = 200;
const PACKS_PER_CHUNK = 6;

export interface PreparedImport {
  parsed: ParsedImport;
  preview: ImportPreview;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

async function readPickedFile(file: PickedFile): Promise<string> {
  try {
    checkFileMetadata(file.name, file.sizeBytes);
    return await file.readText().catch(() => {
      throw new ImportError(
        'unreadable',
        'Daypearl can’t open this file as text. If it’s a ZIP, unzip it first. ' +
          'If it comes from a spreadsheet, save it as “CSV UTF-8”.',
      );
    });
  } finally {
    file.deleteCachedCopy();
  }
}

/** Writes nothing. Rejects with `ImportError` when the file is unusable. */
export function prepareImport(file: PickedFile): AppThunk<Promise<PreparedImport>> {
  return async (dispatch, getState) => {
    const fileContent = await readPickedFile(file);
    dispatch(refreshClock());
    const today = selectToday(getState());
    const parsed = parseImportFile(fileContent, today);
    await yieldToEventLoop();

    const state = getState();
    const preview = createImportPreview(
      parsed,
      selectEntriesByMonth(state),
      selectPillData(state),
      today,
    );
    return { parsed, preview };
  };
}

/** Merges against the current state, because a pull or an edit can come between two chunks. */
function importEntries(entries: ImportedEntry[], isRepeatImport: boolean): AppThunk {
  return (dispatch, getState) => {
    const { writes } = planEntryImport(entries, selectEntriesByMonth(getState()), isRepeatImport);
    dispatch(saveEntries(writes, 'automatic'));
  };
}

/** A pack and its doses share a chunk, so that its pills never show as missed in between. */
function importPacks(packs: ImportedPack[]): AppThunk {
  return (dispatch) => {
    for (const { id, fields } of packs) dispatch(savePack(id, fields, 'automatic'));
    const doses = packs.flatMap((pack) => pack.doses);
    dispatch(saveDoses(doses, 'automatic'));
  };
}

/** Calls `onProgress` with a fraction after each chunk. Rejects when the device cannot store the result. */
export function applyImport(
  parsed: ParsedImport,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const userId = selectUser(state)?.id;
    const isRepeatImport = overlapsEarlierImport(parsed.entries, selectEntriesByMonth(state));
    const { packs } = planPackImport(parsed.packs, selectPillData(state), selectToday(state));
    // Entries come first, because only consecutive entries sync as a batch.
    const steps = [
      ...splitIntoChunks(parsed.entries, ENTRIES_PER_CHUNK).map((entries) =>
        importEntries(entries, isRepeatImport),
      ),
      ...splitIntoChunks(packs, PACKS_PER_CHUNK).map(importPacks),
    ];

    for (const [stepIndex, step] of steps.entries()) {
      await yieldToEventLoop();
      if (selectUser(getState())?.id !== userId) return;
      dispatch(step);
      onProgress((stepIndex + 1) / steps.length);
    }
    await dispatch(persistState());
  };
}
