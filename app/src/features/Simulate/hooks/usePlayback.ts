import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { PlannedStep } from "../../../common/steps/plannedPart";
import { useServices } from "../../../context/ServicesProvider";
import { isInContact } from "../frameWorklets";
import { createTimeline, PHASES, type Timeline } from "../timeline";

const STEP_DURATION_MS = { step: 2400, all: 4000 };

/** `step` plays to the end of the current step, `all` to the end of the last. */
type PlaybackMode = "paused" | keyof typeof STEP_DURATION_MS;

/** Without `startProgress`, playback continues from where it is. */
type PlaybackCommand = { stepIndex: number; mode: PlaybackMode; startProgress?: number };

type PlaybackPosition = (typeof PHASES)[number] | "start" | "end" | "contact";

export type Playback = {
  stepIndex: number;
  timeline: Timeline;
  progress: SharedValue<number>;
  /** Changes a few times in each step. Nothing renders for the frames in between. */
  position: PlaybackPosition;
  isPlaying: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  showPrevious: () => void;
  playNext: () => void;
  playStep: (stepIndex: number) => void;
  playAll: () => void;
  pause: () => void;
};

function getPosition(progress: number, contactProgress: number | null): PlaybackPosition {
  "worklet";
  if (isInContact(contactProgress, progress)) return "contact";
  if (progress <= 0) return "start";
  return progress >= 1 ? "end" : PHASES[Math.floor(progress * PHASES.length)];
}

export function usePlayback(steps: readonly PlannedStep[]): Playback {
  const { haptics } = useServices().device;
  const [command, setCommand] = useState<PlaybackCommand>({ stepIndex: 0, mode: "paused" });
  const [position, setPosition] = useState<PlaybackPosition>("start");
  const progress = useSharedValue(0);
  const { stepIndex, mode } = command;
  const timeline = useMemo(
    () => createTimeline(steps[stepIndex], steps[stepIndex - 1]),
    [steps, stepIndex],
  );
  const { contactProgress } = timeline;
  const stopProgress = contactProgress ?? 1;
  const isLastStep = stepIndex === steps.length - 1;
  const isStepFinished = position === "end" || position === "contact";

  useAnimatedReaction(
    () => getPosition(progress.get(), contactProgress),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setPosition, current);
    },
  );

  useEffect(() => {
    if (position === "contact") haptics.playError();
  }, [position, haptics]);

  const continueAfterStep = useEffectEvent((finishedCommand: PlaybackCommand) => {
    if (finishedCommand !== command) return;
    const shouldContinue = mode === "all" && contactProgress === null && !isLastStep;
    setCommand(
      shouldContinue
        ? { stepIndex: stepIndex + 1, mode, startProgress: 0 }
        : { stepIndex, mode: "paused" },
    );
  });

  useLayoutEffect(() => {
    if (command.startProgress !== undefined)
      progress.set(Math.min(command.startProgress, stopProgress));
    if (command.mode === "paused") return;

    const remainingProgress = Math.max(stopProgress - (command.startProgress ?? progress.get()), 0);
    const handleFinished = (): void => continueAfterStep(command);
    const timing = {
      duration: remainingProgress * STEP_DURATION_MS[command.mode],
      easing: Easing.linear,
      // Play asks for the motion itself. With reduced motion, Next jumps to its result.
      reduceMotion: command.mode === "all" ? ReduceMotion.Never : ReduceMotion.System,
    };
    progress.set(
      withTiming(stopProgress, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(handleFinished);
      }),
    );
    return () => cancelAnimation(progress);
  }, [command, stopProgress, progress]);

  function playOnward(newMode: PlaybackMode, shouldAdvance: boolean): void {
    setCommand(
      shouldAdvance
        ? { stepIndex: (stepIndex + 1) % steps.length, mode: newMode, startProgress: 0 }
        : { stepIndex, mode: newMode },
    );
  }

  const isStepShown = isStepFinished || mode !== "paused";
  return {
    stepIndex,
    timeline,
    progress,
    position,
    isPlaying: mode === "all",
    hasPrevious: stepIndex > 0 || position !== "start",
    hasNext: !(isLastStep && isStepShown),
    showPrevious: () =>
      setCommand({
        stepIndex: Math.max(stepIndex - 1, 0),
        mode: "paused",
        startProgress: stepIndex > 0 ? 1 : 0,
      }),
    playNext: () => playOnward("step", isStepShown),
    playStep: (index) => setCommand({ stepIndex: index, mode: "step", startProgress: 0 }),
    playAll: () => playOnward("all", isStepFinished),
    pause: () => setCommand({ stepIndex, mode: "paused" }),
  };
}
