import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/format/text';
import type { CaseEvent } from '@/lib/smartCase/types';
import { selectPairedCase, selectUnconfirmedCaseEvents } from '@/store/smartCase/selectors';
import { caseEventsUpdated } from '@/store/smartCase/smartCaseSlice';

import { OpeningCard } from './OpeningCard';

const MAX_CARD_COUNT = 10;

export function OpeningsSection(): ReactElement | null {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const pairedCase = useAppSelector(selectPairedCase);
  const unconfirmedEvents = useAppSelector(selectUnconfirmedCaseEvents);
  const eventCount = unconfirmedEvents.length;
  if (pairedCase === null && eventCount === 0) return null;

  function dismissEvents(events: CaseEvent[]): void {
    dispatch(caseEventsUpdated({ events, consumed: true }));
    showSnackbar({
      text: `${formatCount(events.length, 'opening')} dismissed`,
      action: {
        label: 'Undo',
        onPress: () => dispatch(caseEventsUpdated({ events, consumed: false })),
      },
    });
  }

  return (
    <SectionCard
      color={tabColors.today}
      icon="help-circle-outline"
      title="To confirm"
      accessory={eventCount > 0 ? formatCount(eventCount, 'opening') : undefined}
    >
      {eventCount === 0 ? (
        <AppText color={colors.secondaryText}>Nothing is waiting for you.</AppText>
      ) : (
        <RowGroup>
          {unconfirmedEvents.slice(0, MAX_CARD_COUNT).map((event) => (
            <OpeningCard
              key={`${event.deviceId}:${event.openedAt}`}
              event={event}
              onDismiss={() => dismissEvents([event])}
            />
          ))}
        </RowGroup>
      )}
      {eventCount > 1 && (
        <Button
          label="Dismiss all"
          variant="text"
          onPress={() => dismissEvents(unconfirmedEvents)}
        />
      )}
    </SectionCard>
  );
}
