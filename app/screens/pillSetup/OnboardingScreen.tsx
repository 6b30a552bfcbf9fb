import type { ReactElement } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { onboardingSkipped } from '@/store/pill/pillSlice';

import { PillSetupFlow } from './PillSetupFlow';

/** Saving a pack or skipping changes the access level, which replaces this screen. */
export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return <PillSetupFlow onSkip={() => dispatch(onboardingSkipped())} />;
}
