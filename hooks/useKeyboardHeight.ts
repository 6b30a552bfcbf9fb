import { useKeyboardState } from 'react-native-keyboard-controller';

/** The bottom padding that keeps a list's last rows above the keyboard. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
