import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { TextField } from '@/components/TextField';
import { tabColors } from '@/constants/colors';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatTimeZone } from '@/lib/format/text';
import { selectCurrentPack, selectHomeTimeZone, selectTravelMode } from '@/store/pill/selectors';
import { changeHomeTimeZone } from '@/store/pill/scheduleThunks';

import { TimeZoneList } from './TimeZoneList';

export function HomeTimeZoneScreen({ navigation }: RootScreenProps<'HomeTimeZone'>): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const homeTimeZone = useAppSelector(selectHomeTimeZone);
  const doRemindersFollowHome = useAppSelector(
    (state) => selectTravelMode(state) === 'home' && selectCurrentPack(state) !== null,
  );
  const [query, setQuery] = useState('');
  const [unconfirmedTimeZone, setUnconfirmedTimeZone] = useState<string | null>(null);

  function saveTimeZone(timeZone: string): void {
    dispatch(changeHomeTimeZone(timeZone));
    showSnackbar({ text: `Your home time zone is now ${formatTimeZone(timeZone)}.` });
    navigation.goBack();
  }

  function chooseTimeZone(timeZone: string): void {
    if (timeZone === homeTimeZone) navigation.goBack();
    else if (doRemindersFollowHome) setUnconfirmedTimeZone(timeZone);
    else saveTimeZone(timeZone);
  }

  return (
    <Screen title="Home time zone" isScrollable={false}>
      <SectionCard color={tabColors.pill} style={styles.section}>
        <TextField
          label="Search time zones"
          isLabelHidden
          icon="magnify"
          placeholder="Search by city"
          hint={
            doRemindersFollowHome
              ? 'Your pill reminders follow this clock wherever you are.'
              : 'Used when you set your pill reminders to keep home time.'
          }
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
        <TimeZoneList query={query} selectedTimeZone={homeTimeZone} onSelect={chooseTimeZone} />
      </SectionCard>
      {unconfirmedTimeZone !== null && (
        <ConfirmDialog
          isVisible
          title={`Move reminders to ${formatTimeZone(unconfirmedTimeZone)} time?`}
          message="Your next pills follow that clock. If that makes them later, the time may move in daily steps so that the gap between pills stays safe. Past pills don’t change."
          confirmLabel="Change time zone"
          onConfirm={() => {
            setUnconfirmedTimeZone(null);
            saveTimeZone(unconfirmedTimeZone);
          }}
          onCancel={() => setUnconfirmedTimeZone(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { flex: 1, paddingBottom: 0 } });
