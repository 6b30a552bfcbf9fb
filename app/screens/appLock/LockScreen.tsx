import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandBackground } from '@/app/screens/auth/BrandBackground';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectHasAuthenticationFailed, selectIsLocked } from '@/store/privacy/selectors';
import { unlockApp } from '@/store/privacy/thunks';

/** Shows only the brand mark while the app is covered but not locked. */
export function LockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const hasFailed = useAppSelector(selectHasAuthenticationFailed);

  return (
    <Screen background={<BrandBackground />} contentStyle={styles.content}>
      <View style={styles.center}>
        <BrandMark />
        {isLocked && (
          <>
            <AppText role="heading" variant="title" align="center" style={styles.title}>
              Daypearl is locked
            </AppText>
            <AppText
              aria-live="polite"
              color={hasFailed ? colors.error : colors.secondaryText}
              align="center"
            >
              {hasFailed
                ? 'We couldn’t confirm it’s you. Try again, or use your passcode.'
                : 'Use your face, fingerprint or passcode.'}
            </AppText>
          </>
        )}
      </View>
      {isLocked && (
        <Button
          label="Unlock"
          icon="lock-open-variant-outline"
          onPress={() => dispatch(unlockApp())}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg },
});
