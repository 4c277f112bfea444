import { useRef, type RefObject } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

/** Null while nothing needs to be kept in view. */
export type PartLayout = () => LayoutRectangle | null;

/** Props for a scroll view, which keep the foot of one of its children in view when a footer takes part of its height. */
export function useKeptInView(layoutOfPart?: PartLayout): ScrollViewProps & { ref?: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const view = useRef({ top: 0, height: 0 });
  if (!layoutOfPart) return {};
  return {
    ref,
    scrollEventThrottle: 50,
    onScroll({ nativeEvent }) {
      view.current.top = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      // A screen that another covers measures 0.
      if (layout.height === 0) return;
      const { top, height } = view.current;
      view.current.height = layout.height;
      const part = layoutOfPart();
      if (!part || layout.height >= height) return;
      const wantedTop = part.y + part.height - layout.height;
      if (wantedTop > top) ref.current?.scrollTo({ y: wantedTop });
    },
  };
}
