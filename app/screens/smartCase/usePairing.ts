import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { getFailure, type SmartCaseFailure } from '@/lib/smartCase/SmartCaseError';
import type { CaseDevice } from '@/lib/smartCase/types';
import { pairCase } from '@/store/smartCase/thunks';

type PairingStep =
  | { name: 'idle' }
  | { name: 'scanning' }
  | { name: 'choosing'; devices: CaseDevice[] }
  | { name: 'connecting'; device: CaseDevice }
  | { name: 'failed'; failure: SmartCaseFailure };

interface Pairing {
  step: PairingStep;
  startScan(): Promise<void>;
  pairDevice(device: CaseDevice): Promise<void>;
}

export function usePairing(): Pairing {
  const dispatch = useAppDispatch();
  const { smartCase } = useServices();
  const [step, setStep] = useState<PairingStep>({ name: 'idle' });

  async function startScan(): Promise<void> {
    setStep({ name: 'scanning' });
    try {
      setStep({ name: 'choosing', devices: await smartCase.scan() });
    } catch (error) {
      setStep({ name: 'failed', failure: getFailure(error) });
    }
  }

  async function pairDevice(device: CaseDevice): Promise<void> {
    setStep({ name: 'connecting', device });
    const failure = await dispatch(pairCase(device));
    setStep(failure === null ? { name: 'idle' } : { name: 'failed', failure });
  }

  return { step, startScan, pairDevice };
}
