import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { TAP_SLOP } from '../../theme';

interface PickSurfaceProps {
  /** Points from the surface's top left corner. */
  onTap: (x: number, y: number) => void;
  /** Without it, a sideways drag is left to whatever else wants it. */
  onDrag?: (x: number) => void;
}

/**
 * Covers its parent, and reports taps and sideways drags. The inner view holds a touch loosely, so that a vertical
 * swipe still scrolls the page. The outer one takes it over, and keeps it, once it is clearly sideways.
 */
export function PickSurface({ onTap, onDrag }: PickSurfaceProps): ReactElement {
  const start = useRef({ pageX: 0, pageY: 0, locationX: 0, locationY: 0 });

  function travel({ nativeEvent }: GestureResponderEvent): { dx: number; dy: number } {
    return { dx: nativeEvent.pageX - start.current.pageX, dy: nativeEvent.pageY - start.current.pageY };
  }
  function drag(event: GestureResponderEvent): boolean {
    onDrag?.(start.current.locationX + travel(event).dx);
    // Returned from a grant, this stops Android's scroll view from taking the touch back.
    return true;
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, browserGestures]}
      onMoveShouldSetResponder={(event) => {
        const { dx, dy } = travel(event);
        return onDrag !== undefined && Math.abs(dx) > Math.max(TAP_SLOP, Math.abs(dy));
      }}
      onResponderGrant={drag}
      onResponderMove={drag}
      onResponderTerminationRequest={() => false}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
          start.current = { pageX, pageY, locationX, locationY };
        }}
        onResponderRelease={(event) => {
          const { dx, dy } = travel(event);
          if (Math.hypot(dx, dy) <= TAP_SLOP) onTap(start.current.locationX, start.current.locationY);
        }}
      />
    </View>
  );
}

// React Native's types lack the CSS that tells a browser to scroll only vertically from here.
const browserGestures = { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' } as ViewStyle;
