export const sketch = {
  canvas: "Sketch of the profile",
  segmentCount: "{{segmentCount}} of {{maxCount}} segments",
  chooseShape: "Start from a shape",
  clear: "Clear",
  hints: {
    empty: "Tap each corner. Rough is fine: sizes come next.",
    complete: "Tap to add a corner, or drag one to move it.",
    full: "Drag a corner to move it.",
    tooManySegments: "A profile has at most 12 segments.",
    doublesBack: "That folds back onto the last flange. Tap to one side of it.",
    tooShort: "Tap further from the last corner.",
  },
  shapes: {
    angle: "L angle",
    channel: "U channel",
    offset: "Z offset",
    hat: "Hat section",
    lippedChannel: "Lipped channel",
  },
} as const;
