import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import { TAP_SLOP } from '../../theme';
import { fromScreen, panned, zoomed, type Camera, type Point } from '../../services/map/camera';
import type { SurfaceProps } from './types';

interface Grip extends Point {
  /** The distance between two fingers, and 0 for one. */
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Taps, and on an interactive map drags and pinches. A static map gives its touches up to a scroll view. */
export function useMapGestures({
  camera,
  size,
  isInteractive,
  onCameraChange,
  onTap,
}: SurfaceProps): GestureResponderHandlers {
  const hold = useRef<{ grip: Grip; camera: Camera } | null>(null);
  const isTap = useRef(false);

  function takeHold(event: GestureResponderEvent): void {
    hold.current = { grip: gripOf(event), camera };
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => !isInteractive,
    onResponderGrant() {
      isTap.current = true;
    },
    onResponderStart: takeHold,
    onResponderEnd: takeHold,
    onResponderMove(event) {
      if (!hold.current) return;
      const { grip: from, camera: held } = hold.current;
      const to = gripOf(event);
      const [dx, dy] = [to.x - from.x, to.y - from.y];
      if (to.spread > 0 || Math.hypot(dx, dy) > TAP_SLOP) isTap.current = false;
      if (!isInteractive || isTap.current) return;
      const steps = from.spread > 0 && to.spread > 0 ? Math.log2(to.spread / from.spread) : 0;
      onCameraChange(panned(zoomed(held, steps), dx, dy));
    },
    onResponderRelease({ nativeEvent: { locationX, locationY } }) {
      if (isTap.current) onTap(fromScreen(camera, size, { x: locationX, y: locationY }));
    },
  };
}
