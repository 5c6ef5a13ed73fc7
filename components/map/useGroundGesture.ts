import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import { changeZoom, getPositionAt, type Point } from '@/lib/discover/camera';
import type { Camera } from '@/types/map';

/** A shorter movement is still a press on a pin. */
const MIN_DRAG_DISTANCE = 6;

/** The fingers' midpoint and their distance from each other, which is 0 for one finger. */
type TouchState = Point & { span: number };

function getTouchState({ nativeEvent }: GestureResponderEvent): TouchState {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

function moveCamera(camera: Camera, from: TouchState, to: TouchState): Camera {
  // The midpoint jumps when a finger is added or lifted.
  if (from.span > 0 !== to.span > 0) return camera;
  const center = getPositionAt({ x: from.x - to.x, y: from.y - to.y }, camera);
  return changeZoom({ ...camera, ...center }, to.span > 0 ? Math.log2(to.span / from.span) : 0);
}

/**
 * Pans and pinches the plain ground. It uses the responder system because the ground is part of the
 * first load, which excludes the gesture library.
 */
export function useGroundGesture(
  settledCamera: Camera,
  onCameraChange: (camera: Camera) => void,
): { camera: Camera; handlers: GestureResponderHandlers } {
  const [gestureCamera, setGestureCamera] = useState<Camera | null>(null);
  const lastTouchRef = useRef<TouchState>({ x: 0, y: 0, span: 0 });

  const endGesture = (): void => {
    if (gestureCamera) onCameraChange(gestureCamera);
    setGestureCamera(null);
  };

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponderCapture: (event) => {
      lastTouchRef.current = getTouchState(event);
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: (event) => {
      const { x, y } = getTouchState(event);
      return Math.hypot(x - lastTouchRef.current.x, y - lastTouchRef.current.y) > MIN_DRAG_DISTANCE;
    },
    onResponderMove: (event) => {
      const from = lastTouchRef.current;
      const to = getTouchState(event);
      lastTouchRef.current = to;
      setGestureCamera((current) => moveCamera(current ?? settledCamera, from, to));
    },
    onResponderRelease: endGesture,
    onResponderTerminate: endGesture,
  };
  return { camera: gestureCamera ?? settledCamera, handlers };
}
