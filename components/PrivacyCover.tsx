import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

/** The element that hides the app's content, or null while the content is visible. */
export const PrivacyCoverContext = createContext<ReactNode>(null);

/**
 * Hides `children` without unmounting them, so unsaved edits survive. A native modal is drawn
 * above the root view, so each modal needs its own `PrivacyCover`.
 */
export function PrivacyCover({ children }: { children: ReactNode }): ReactNode {
  const cover = use(PrivacyCoverContext);
  const isCovered = cover !== null;

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.fill, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
