export const run = {
  resume: "Resume",
  progress: {
    step: "Step {{number}} of {{total}}",
    betweenPieces: "Between pieces",
    piece: "piece {{number}}",
    pieceOf: "piece {{number}} of {{total}}",
    done: "{{count}} done",
    doneOf: "{{count}} of {{total}} done",
  },
} as const;
