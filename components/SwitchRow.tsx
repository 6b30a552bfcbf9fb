import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';

import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is one switch, so that it is one large target and one screen reader stop. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  function toggleSwitch(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={toggleSwitch}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]}>
            {isOn && <Icon name="check" size={14} color={colors.primary} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
  },
  thumbOn: { backgroundColor: colors.textOnFill },
});
