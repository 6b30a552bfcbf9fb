import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { SECTION_GAP, spacing } from '@/constants/spacing';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { ScreenHeader } from './ScreenHeader';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  subtitle?: string;
  headerAccessory?: ReactNode;
  /** Replaces the default back action, such as for the steps of one screen. */
  onBack?: () => void;
  /** Stays at the bottom and rides above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, edge to edge. */
  background?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollRef>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  headerAccessory,
  onBack,
  footer,
  background,
  isScrollable = true,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  // Read once: canGoBack() also turns true for the first screen while another one covers it.
  const [hasPreviousScreen] = useState(() => !isTab && navigation?.canGoBack() === true);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const hasLargeText = useHasLargeText();
  // With large text a pinned footer would leave no room for the content.
  const isFooterPinned = Boolean(footer) && !(isScrollable && hasLargeText);
  const contentBottomInset = isFooterPinned ? 0 : bottomInset;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {background && <View style={StyleSheet.absoluteFill}>{background}</View>}
      {title !== undefined && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          accessory={headerAccessory}
          onBack={onBack ?? (hasPreviousScreen ? navigation?.goBack : undefined)}
        />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={(isFooterPinned ? footerHeight : 0) + spacing.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: contentBottomInset + spacing.xl },
            contentStyle,
          ]}
        >
          {children}
          {footer && !isFooterPinned && <View style={styles.footer}>{footer}</View>}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fixedContent, { paddingBottom: contentBottomInset }, contentStyle]}>
          {children}
        </View>
      )}
      {isFooterPinned && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SECTION_GAP },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
});
