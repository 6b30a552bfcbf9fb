import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

/** A native modal draws above every view, so the app lock hides modals through this context. */
export const AreModalsHiddenContext = createContext(false);

interface ModalLayerProps {
  label: string;
  isVisible: boolean;
  onClose: () => void;
  position: 'center' | 'flex-end';
  children: ReactNode;
}

/** The scrim and dismissal that `BottomSheet` and `ConfirmDialog` share. */
export function ModalLayer({
  label,
  isVisible,
  onClose,
  position,
  children,
}: ModalLayerProps): ReactElement {
  const areModalsHidden = useContext(AreModalsHiddenContext);
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      visible={isVisible && !areModalsHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced || areModalsHidden ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, { justifyContent: position, paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, backgroundColor: colors.scrim } });
