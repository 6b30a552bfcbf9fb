import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ScreenScrollRef } from '@/components/Screen';

interface SectionScroll {
  scrollRef: RefObject<ScreenScrollRef | null>;
  /** The `onLayout` handler of the section to reveal. Only its first call scrolls. */
  scrollToSection: (event: LayoutChangeEvent) => void;
}

export function useSectionScroll(): SectionScroll {
  const scrollRef = useRef<ScreenScrollRef>(null);
  const hasScrolledRef = useRef(false);

  function scrollToSection(event: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return { scrollRef, scrollToSection };
}
