import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const PAGE_ANIMATION = { duration: 220 };
const PAN_ACTIVATION_DISTANCE = 12;
/** A release counts as the distance that the finger would cover in this many more seconds. */
const VELOCITY_PROJECTION_SECONDS = 0.2;
const MIN_SWIPE_DISTANCE = 70;

interface MonthPagerProps {
  /** Any integer: the pages are unbounded in both directions. */
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
}

/** Mounts only the current page and its two neighbors. */
export function MonthPager({
  pageIndex,
  onPageIndexChange,
  renderPage,
}: MonthPagerProps): ReactElement {
  const pageWidth = useWindowDimensions().width;
  const position = useSharedValue(pageIndex);

  useEffect(() => {
    // A longer jump starts from the neighboring page, since the pages between are not mounted.
    position.set(clamp(position.get(), pageIndex - 1, pageIndex + 1));
    position.set(withTiming(pageIndex, PAGE_ANIMATION));
  }, [pageIndex, position]);

  const panGesture = Gesture.Pan()
    .withTestId('month-pan')
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .failOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      position.set(pageIndex - translationX / pageWidth);
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      'worklet';
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const isSwipe = isSuccessful && Math.abs(distance) >= MIN_SWIPE_DISTANCE;
      const nextPageIndex = isSwipe ? pageIndex - Math.sign(distance) : pageIndex;
      position.set(withTiming(nextPageIndex, PAGE_ANIMATION));
      scheduleOnRN(onPageIndexChange, nextPageIndex);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View style={styles.viewport}>
        {[pageIndex - 1, pageIndex, pageIndex + 1].map((index) => (
          <Page
            key={index}
            index={index}
            isCurrent={index === pageIndex}
            position={position}
            pageWidth={pageWidth}
          >
            {renderPage(index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  index: number;
  isCurrent: boolean;
  /** The fractional page index that is in view. */
  position: SharedValue<number>;
  pageWidth: number;
  children: ReactNode;
}

function Page({ index, isCurrent, position, pageWidth, children }: PageProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[!isCurrent && styles.neighborPage, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  neighborPage: { position: 'absolute', width: '100%' },
});
