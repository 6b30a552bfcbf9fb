import { use, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { PrivacyCover, PrivacyCoverContext } from './PrivacyCover';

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
  const isMotionReduced = useReducedMotion();
  const isCovered = use(PrivacyCoverContext) !== null;
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => !isCovered && onClose()}
    >
      <PrivacyCover>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[styles.layer, { justifyContent: position, paddingTop: insets.top + spacing.xl }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </KeyboardAvoidingView>
      </PrivacyCover>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, backgroundColor: colors.scrim } });
