import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectCaseFailure } from '@/store/smartCase/selectors';

import { FAILURE_DESCRIPTIONS } from './failureDescriptions';

export function CaseFailureBanner(): ReactElement | null {
  const { smartCase } = useServices();
  const failure = useAppSelector(selectCaseFailure);
  if (failure === null) return null;
  return (
    <Banner
      {...FAILURE_DESCRIPTIONS[failure]}
      color={colors.warning}
      actions={
        failure === 'permissionDenied'
          ? [{ label: 'Open phone settings', onPress: smartCase.openAppSettings }]
          : undefined
      }
    />
  );
}
