import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';

import { FAILURE_DESCRIPTIONS } from './failureDescriptions';
import { PairingIntro } from './PairingIntro';
import { usePairing } from './usePairing';

export function PairingSection(): ReactElement {
  const { smartCase } = useServices();
  const { step, startScan, pairDevice } = usePairing();

  if (step.name === 'idle' || step.name === 'scanning') {
    return <PairingIntro isScanning={step.name === 'scanning'} onPair={startScan} />;
  }

  if (step.name === 'failed') {
    const isDenied = step.failure === 'permissionDenied';
    return (
      <SectionCard color={colors.warning}>
        <EmptyState {...FAILURE_DESCRIPTIONS[step.failure]} color={colors.warning}>
          {isDenied && <Button label="Open phone settings" onPress={smartCase.openAppSettings} />}
          <Button
            label="Try again"
            variant={isDenied ? 'outlined' : 'filled'}
            onPress={startScan}
          />
        </EmptyState>
      </SectionCard>
    );
  }

  if (step.name === 'connecting') {
    return (
      <SectionCard color={tabColors.pill}>
        <EmptyState
          icon="bluetooth-connect"
          color={tabColors.pill}
          title={`Pairing with ${step.device.name}…`}
          message="If your phone asks, accept the pairing request."
        >
          <ActivityIndicator color={tabColors.pill} accessible accessibilityLabel="Pairing" />
        </EmptyState>
      </SectionCard>
    );
  }

  if (step.devices.length === 0) {
    return (
      <SectionCard color={tabColors.pill}>
        <EmptyState
          icon="magnify"
          color={tabColors.pill}
          title="No case found"
          message="Hold its button until the light blinks, and keep it next to your phone."
        >
          <Button label="Search again" onPress={startScan} />
        </EmptyState>
      </SectionCard>
    );
  }

  return (
    <SectionCard color={tabColors.pill} icon="bluetooth" title="Choose your case">
      <AppText color={colors.secondaryText}>Its name is printed on the underside.</AppText>
      <RowGroup>
        {step.devices.map((device) => (
          <ListRow
            key={device.id}
            icon="pill"
            iconColor={tabColors.pill}
            title={device.name}
            onPress={() => pairDevice(device)}
          />
        ))}
      </RowGroup>
      <Button label="Search again" variant="text" onPress={startScan} />
    </SectionCard>
  );
}
