import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';

import { DeviceRemindersSwitch } from './DeviceRemindersSwitch';
import type { DeliveryCheck } from './useDeliveryChecks';

export function DeliveryChecksSection({ checks }: { checks: DeliveryCheck[] }): ReactElement {
  return (
    <SectionCard color={tabColors.calendar} icon="cellphone-cog" title="This device">
      <RowGroup>
        <DeviceRemindersSwitch />
        {checks.map(({ title, isPassing, description, fix }) => (
          <ListRow
            key={title}
            icon={isPassing ? 'check-circle-outline' : 'alert-outline'}
            iconColor={isPassing ? colors.primary : colors.warning}
            title={title}
            subtitle={description}
            accessory={
              isPassing ? null : (
                <Button
                  label="Fix"
                  accessibilityLabel={`Fix: ${title}`}
                  color={colors.warning}
                  isCompact
                  onPress={fix}
                  style={styles.fixButton}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  fixButton: { minWidth: 60 },
});
