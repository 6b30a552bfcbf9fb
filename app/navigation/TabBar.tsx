import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { TABS, type TabName } from '@/constants/tabs';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, routeIndex) => {
        const tab = TABS[route.name as TabName];
        const isSelected = routeIndex === state.index;
        const color = isSelected ? tab.color : colors.secondaryText;

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            {/* Android drops the radius of a flattened view that later gains a background. */}
            <View collapsable={false} style={[styles.marker, isSelected && styles.selectedMarker]}>
              <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={22} color={color} />
            </View>
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    backgroundColor: colors.background,
    boxShadow: `0 -4px 10px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1 },
  marker: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selectedMarker: {
    backgroundColor: colors.recess,
    boxShadow: `inset 0 2px 4px ${colors.scrim}, 0 0 3px 1px ${colors.subtleBorder}`,
  },
});
