import type { Point } from "@bendline/bending";
import { useRef, useState } from "react";
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from "react-native-gesture-handler";

import { calculateDistance, listTurns } from "../../../common/drawings/polyline";
import { getSketchHeading } from "../../../common/drawings/profile/roughProfile";
import { unprojectPoint, type Viewport } from "../../../common/drawings/viewport";
import { useServices } from "../../../context/ServicesProvider";
import { appendVertex, moveVertex, type SketchRefusal } from "../sketchEdits";

const GRAB_RADIUS = 36;
const MIN_SEGMENT_LENGTH = 24;
const DRAG_THRESHOLD = 10;
const MAX_TAP_DURATION_MS = 5000;

type Options = {
  points: Point[];
  viewport: Viewport;
  onChange: (points: Point[]) => void;
  onRefusal: (refusal: SketchRefusal) => void;
};

/** The sketch as it would be if the finger lifted now. */
type Preview = { points: Point[]; vertexIndex: number };

function findGrabbedVertex(points: Point[], target: Point, radius: number): number | undefined {
  const distances = points.map((point) => calculateDistance(point, target));
  const minDistance = Math.min(...distances);
  return points.length > 1 && minDistance <= radius ? distances.indexOf(minDistance) : undefined;
}

function haveSameAngles(first: Point[], second: Point[]): boolean {
  const [firstKey, secondKey] = [first, second].map((points) =>
    [getSketchHeading(points), ...listTurns(points)].map(Math.round).join(),
  );
  return firstKey === secondKey;
}

/** A tap adds a vertex. A drag moves the vertex that it starts on, or else aims a new one. */
export function useSketchGesture({ points, viewport, onChange, onRefusal }: Options): {
  gesture: ComposedGesture;
  preview?: Preview;
} {
  const { haptics } = useServices().device;
  const [preview, setPreview] = useState<Preview>();
  // Gesture events can arrive faster than renders, so the handlers share a ref.
  const dragRef = useRef<{ grabbedIndex?: number; points?: Point[] }>({});
  const minLength = MIN_SEGMENT_LENGTH / viewport.scale;

  function addVertex(position: Point): void {
    const edit = appendVertex(points, unprojectPoint(position, viewport), minLength);
    if ("refusal" in edit) {
      haptics.playError();
      onRefusal(edit.refusal);
    } else {
      haptics.playTick();
      onChange(edit.points);
    }
  }

  function beginDrag(position: Point): void {
    dragRef.current = {
      grabbedIndex: findGrabbedVertex(
        points,
        unprojectPoint(position, viewport),
        GRAB_RADIUS / viewport.scale,
      ),
    };
  }

  function getDraggedPoints(target: Point): Point[] | undefined {
    const { grabbedIndex } = dragRef.current;
    if (grabbedIndex !== undefined) return moveVertex(points, grabbedIndex, target, minLength);
    const edit = appendVertex(points, target, minLength);
    return "points" in edit ? edit.points : undefined;
  }

  function updateDrag(position: Point): void {
    const drag = dragRef.current;
    const draggedPoints = getDraggedPoints(unprojectPoint(position, viewport));
    if (!draggedPoints) return;
    if (!haveSameAngles(draggedPoints, drag.points ?? points)) haptics.playTick();
    drag.points = draggedPoints;
    setPreview({
      points: draggedPoints,
      vertexIndex: drag.grabbedIndex ?? draggedPoints.length - 1,
    });
  }

  function endDrag(position: Point, isCancelled: boolean): void {
    const drag = dragRef.current;
    setPreview(undefined);
    if (isCancelled) return;
    if (drag.grabbedIndex === undefined) addVertex(position);
    else if (drag.points) onChange(drag.points);
  }

  // The handlers edit React state, so they run on the JavaScript thread and are no worklets.
  const tap = useTapGesture({
    testID: "sketchTap",
    disableReanimated: true,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: (event) => addVertex(event),
  });
  const pan = usePanGesture({
    testID: "sketchPan",
    disableReanimated: true,
    minDistance: DRAG_THRESHOLD,
    maxPointers: 1,
    onBegin: (event) => beginDrag(event),
    onUpdate: (event) => updateDrag(event),
    onDeactivate: (event) => endDrag(event, event.canceled),
  });
  return { gesture: useCompetingGestures(pan, tap), preview };
}
