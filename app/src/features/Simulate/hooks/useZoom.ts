import { useState } from "react";
import type { ViewStyle } from "react-native";
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Viewport } from "../../../common/drawings/viewport";
import type { Size } from "../../../common/layout/useMeasuredSize";

const MAX_ZOOM_FACTOR = 40;

/** Maps a point of the fitted view to `factor` · point + (`x`, `y`). */
export type Zoom = { factor: number; x: number; y: number };

export const NO_ZOOM: Zoom = { factor: 1, x: 0, y: 0 };

type ZoomControl = {
  /** The zoom at which to draw. It changes when a gesture ends. */
  zoom: Zoom;
  /** Scales the drawing during a gesture, on the UI thread. */
  gestureStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  gesture: ComposedGesture;
  setZoom: (zoom: Zoom) => void;
};

export function applyZoom({ scale, offsetX, offsetY }: Viewport, { factor, x, y }: Zoom): Viewport {
  return { scale: scale * factor, offsetX: offsetX * factor + x, offsetY: offsetY * factor + y };
}

/** Keeps the view inside the fitted one. */
function limitZoom({ factor, x, y }: Zoom, { width, height }: Size): Zoom {
  "worklet";
  return {
    factor,
    x: Math.min(Math.max(x, width * (1 - factor)), 0),
    y: Math.min(Math.max(y, height * (1 - factor)), 0),
  };
}

export function useZoom(size: Size): ZoomControl {
  const [zoom, setDrawnZoom] = useState(NO_ZOOM);
  const liveZoom = useSharedValue(NO_ZOOM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      const { factor, x, y } = liveZoom.get();
      const newFactor = Math.min(Math.max(factor * scaleChange, 1), MAX_ZOOM_FACTOR);
      const ratio = newFactor / factor;
      liveZoom.set(
        limitZoom(
          { factor: newFactor, x: focalX + (x - focalX) * ratio, y: focalY + (y - focalY) * ratio },
          size,
        ),
      );
    },
    onDeactivate: () => {
      "worklet";
      scheduleOnRN(setDrawnZoom, liveZoom.get());
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      const { factor, x, y } = liveZoom.get();
      liveZoom.set(limitZoom({ factor, x: x + changeX, y: y + changeY }, size));
    },
    onDeactivate: () => {
      "worklet";
      scheduleOnRN(setDrawnZoom, liveZoom.get());
    },
  });

  const gestureStyle = useAnimatedStyle<ViewStyle>(() => {
    const { factor, x, y } = liveZoom.get();
    const scale = factor / zoom.factor;
    return {
      transform: [
        { translateX: x - zoom.x * scale },
        { translateY: y - zoom.y * scale },
        { scale },
      ],
    };
  });

  function setZoom(newZoom: Zoom): void {
    liveZoom.set(limitZoom(newZoom, size));
    setDrawnZoom(limitZoom(newZoom, size));
  }

  return { zoom, gestureStyle, gesture: useSimultaneousGestures(pinch, pan), setZoom };
}
