import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import type { ImportPreview } from '@/lib/import/createImportPreview';
import { ImportError } from '@/lib/import/ImportError';
import { applyImport, type PreparedImport, prepareImport } from '@/store/import/importThunks';

export type ImportStep =
  | { name: 'instructions' }
  | { name: 'reading'; fileName: string }
  | { name: 'rejected'; error: ImportError; fileName?: string }
  | { name: 'preview'; fileName: string; prepared: PreparedImport }
  | { name: 'importing'; fraction: number }
  | { name: 'done'; preview: ImportPreview; isStored: boolean };

interface ImportFlow {
  step: ImportStep;
  chooseFile: () => Promise<void>;
  confirmImport: (prepared: PreparedImport) => Promise<void>;
  showInstructions: () => void;
}

function toImportError(error: unknown): ImportError {
  if (error instanceof ImportError) return error;
  return new ImportError(
    'unreadable',
    'Daypearl couldn’t open that file. If it’s stored online, download it to this phone and try again.',
  );
}

export function useImportFlow(): ImportFlow {
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const [step, setStep] = useState<ImportStep>({ name: 'instructions' });
  const [isPicking, setIsPicking] = useState(false);

  async function chooseFile(): Promise<void> {
    // The system picker rejects a second request while it is opening.
    if (isPicking) return;
    setIsPicking(true);
    let fileName: string | undefined;
    try {
      const file = await filePicker.pickFile();
      if (file !== null) {
        fileName = file.name;
        setStep({ name: 'reading', fileName });
        setStep({ name: 'preview', fileName, prepared: await dispatch(prepareImport(file)) });
      }
    } catch (error) {
      setStep({ name: 'rejected', error: toImportError(error), fileName });
    }
    setIsPicking(false);
  }

  async function confirmImport({ parsed, preview }: PreparedImport): Promise<void> {
    const showProgress = (fraction: number): void => setStep({ name: 'importing', fraction });
    showProgress(0);
    try {
      await dispatch(applyImport(parsed, showProgress));
      setStep({ name: 'done', preview, isStored: true });
    } catch {
      setStep({ name: 'done', preview, isStored: false });
    }
  }

  return {
    step,
    chooseFile,
    confirmImport,
    showInstructions: () => setStep({ name: 'instructions' }),
  };
}
