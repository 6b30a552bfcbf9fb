import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/spacing';

export interface Statement {
  icon: IconName;
  color: string;
  title: string;
  text: string;
}

export function StatementList({ statements }: { statements: Statement[] }): ReactElement {
  return (
    <View style={styles.list}>
      {statements.map(({ icon, color, title, text }) => (
        <View key={title} accessible style={styles.statement}>
          <View style={styles.iconCircle}>
            <Icon name={icon} size={22} color={color} />
          </View>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color={colors.secondaryText}>
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  statement: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1 },
});
