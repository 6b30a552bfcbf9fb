import type { ReactElement } from 'react';

import { ReminderTimesEditor } from '@/app/screens/pill/ReminderTimesEditor';
import { TravelModeSection } from '@/app/screens/pill/TravelModeSection';
import { ReminderPermissionSection } from '@/app/screens/reminders/ReminderPermissionSection';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import type { PillType, TravelMode } from '@/lib/records/types';
import { selectTimeZone } from '@/store/clock/selectors';
import { selectHomeTimeZone } from '@/store/pill/selectors';

import type { SetupStepProps } from './setupDraft';

interface RemindersStepProps extends SetupStepProps {
  pillType: PillType;
  travelMode: TravelMode;
}

export function RemindersStep({
  draft,
  pillType,
  travelMode,
  onChange,
  onContinue,
}: RemindersStepProps): ReactElement {
  const scheduleTimeZone = useAppSelector(
    travelMode === 'home' ? selectHomeTimeZone : selectTimeZone,
  );
  return (
    <Screen
      title="When do you take it?"
      subtitle="Step 3 of 4"
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <SectionCard color={tabColors.today} icon="bell-outline" title="Reminders">
        <AppText color={colors.secondaryText}>
          Add up to two more reminders. They stop once you mark the pill.
        </AppText>
        <ReminderTimesEditor
          times={draft.reminderTimes}
          pillType={pillType}
          scheduleTimeZone={scheduleTimeZone}
          onChange={(reminderTimes) => onChange({ reminderTimes })}
        />
      </SectionCard>
      <ReminderPermissionSection />
      <TravelModeSection
        travelMode={travelMode}
        pillKind={pillType.kind}
        onChange={(mode) => onChange({ travelMode: mode })}
      />
    </Screen>
  );
}
