const issues = {
  collision: "Flange {{number}} hits the {{obstacle}}.",
  loadingCollision: "The part can't be loaded: flange {{number}} hits the {{obstacle}}.",
  obstacles: { punch: "punch", die: "die", ram: "ram", table: "table" },
  shortFlange: "Short flange: flange {{number}} is {{length}}, and this die needs {{minLength}}.",
  insufficientShoulderSupport:
    "Flange {{number}} slips into the die. It is {{length}}, and needs {{minLength}}.",
  angleUnreachable:
    "With springback this bend closes to {{angle}}. The {{toolKind}} is {{toolAngle}}.",
  depthOutOfRange: {
    notPositive: "This bend is too slight for these tools.",
    notIncreasing: "This die is too narrow to reach the angle.",
    pastBottoming: "The sheet would bottom in the die before it reaches the angle.",
  },
  dieOpeningOutOfRange:
    "A {{opening}} V doesn't suit this thickness. Use {{minOpening}} to {{maxOpening}}.",
  insideRadiusTooLarge:
    "The {{radius}} radius doesn't fit this die, which takes up to {{maxRadius}}.",
  gaugeUnreachable: {
    backgaugeTravel: "The backgauge needs X {{required}}, but stops at {{limit}}.",
    gaugeHeightTravel: "The backgauge needs R {{required}}, but stops at {{limit}}.",
    retractTravel: "The backgauge must retract to {{required}}, but stops at {{limit}}.",
    obstructed: "The backgauge finger can't reach this end of the part.",
  },
  machineOverload: "This bend needs {{force}}. The machine has {{maxForce}}.",
  toolOverload: "This bend needs {{force}}. The {{toolKind}} is rated {{maxForce}}.",
  punchRadiusTooLarge:
    "The part will take the punch's {{punchRadius}} radius, not {{radius}}, so its sizes will be off.",
  unstableGauge: "The finger touches flange {{number}} beyond a bend. Check the first piece.",
  missingTools: "Your shop needs a punch and a die.",
  staleSequence: {
    missingTool: "A tool of this sequence no longer exists.",
    bendsChanged: "The part's bends have changed since it was planned.",
  },
  blankLengthMismatch:
    "With these dies the blank is {{difference}} off. Leave at least one flange non-critical.",
} as const;

export const steps = {
  step: "Step {{number}}",
  stepOf: "Step {{number}} of {{total}}",
  bend: "Bend {{number}}",
  machine: "Machine",
  drawing: "Step {{number}} on the machine, seen from the side",
  reversed: "reversed",
  reversedPunch: "{{name}}, reversed",
  gaugeSides: { start: "First edge to the backgauge", end: "Last edge to the backgauge" },
  handling: { flip: "Flip over", rotate: "Turn around", both: "Flip end over end" },
  toolChange: "Tool change",
  axes: { depth: "Y", backgauge: "X" },
  depthValue: "Y {{value}}",
  backgaugeValue: "X {{value}}",
  gaugeHeightValue: "R {{value}}",
  correction: "{{value}} corrected",
  retract: "Retract {{length}}",
  fromContact: "from sheet contact",
  angles: { inside: "Inside angle", bend: "Bend angle" },
  notPlanned: { title: "This part needs a sequence", action: "Go to Sequence" },
  issues,
} as const;
