export const simulate = {
  flatBlank: "Flat blank",
  beforeBend: "Before bend {{number}}",
  afterBend: "After bend {{number}}",
  collision: "Collision",
  noCollision: "No collision",
  phases: { handle: "Handle", load: "Load", pinch: "Pinch", bend: "Bend", release: "Release" },
  scrubber: "Position in the step",
  previous: "Previous",
  play: "Play",
  pause: "Pause",
  zoomToTools: "Zoom to the tools",
  fitView: "Fit the part",
} as const;
