import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch } from '@/hooks/useStore';
import { addDays } from '@/lib/dates/calendarDate';
import type { ScheduledPack } from '@/lib/pill/types';
import { restoreBreak, stopTakingPill } from '@/store/pill/packThunks';

import { NewPackSheet } from './NewPackSheet';
import { SkipBreakDialog } from './SkipBreakDialog';
import { useFirstSkippableDose } from './useFirstSkippableDose';

export function PackActionsSection({ pack }: { pack: ScheduledPack }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();
  const firstSkippableDose = useFirstSkippableDose(pack);
  const [openPrompt, setOpenPrompt] = useState<'newPack' | 'skipBreak' | 'stop' | null>(null);
  const closePrompt = (): void => setOpenPrompt(null);
  const isSkippingBreak = pack.status === 'active' && pack.endDate !== null;

  function confirmStop(): void {
    closePrompt();
    dispatch(stopTakingPill());
  }

  return (
    <SectionCard color={tabColors.pill} icon="tune-variant" title="Manage your pack">
      <RowGroup>
        <ListRow
          icon="autorenew"
          title="Start new pack"
          subtitle={`The next one starts by itself on ${formatDate(addDays(pack.lastDate, 1), 'medium')}.`}
          onPress={() => setOpenPrompt('newPack')}
        />
        {firstSkippableDose && (
          <ListRow
            icon="skip-next-outline"
            title="Skip the break"
            subtitle="Go straight on to your next pack."
            onPress={() => setOpenPrompt('skipBreak')}
          />
        )}
        {isSkippingBreak && (
          <ListRow
            icon="undo"
            title="Take the break after all"
            subtitle="You’re skipping this pack’s break."
            onPress={() => dispatch(restoreBreak(pack.id))}
          />
        )}
        <ListRow
          icon="swap-horizontal"
          title="Change pill"
          subtitle="Or correct this pack’s regimen or start date."
          onPress={() => navigation.navigate('PillSetup')}
        />
        <ListRow
          icon="stop-circle-outline"
          iconColor={colors.error}
          title="Stop taking the pill"
          titleColor={colors.error}
          onPress={() => setOpenPrompt('stop')}
        />
      </RowGroup>
      {openPrompt === 'newPack' && <NewPackSheet pack={pack} onClose={closePrompt} />}
      {firstSkippableDose && (
        <SkipBreakDialog
          firstSkippedDose={firstSkippableDose}
          isVisible={openPrompt === 'skipBreak'}
          onClose={closePrompt}
        />
      )}
      <ConfirmDialog
        isVisible={openPrompt === 'stop'}
        title="Stop taking the pill?"
        message="Reminders and missed-pill advice will stop, and your history stays. You can get pregnant as soon as you stop, so use another method if you need one."
        confirmLabel="Stop and end this pack"
        isDestructive
        onConfirm={confirmStop}
        onCancel={closePrompt}
      />
    </SectionCard>
  );
}
