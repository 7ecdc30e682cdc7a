export const program = {
  blank: "Blank",
  blankSuffix: "× {{bendLength}}",
  difference: "Off flat length",
  indirectCritical_one:
    "{{count}} critical size isn't gauged directly. Measure it on the first piece, or try Auto sequence.",
  indirectCritical_other:
    "{{count}} critical sizes aren't gauged directly. Measure them on the first piece, or try Auto sequence.",
  force: "Force",
  forceSuffix: "of {{maxForce}}",
  linearForceSuffix: "{{unit}}, up to {{maxLength}} long",
  shareText: "Share as text",
  sheet: {
    title: "Setup sheet",
    print: "Print",
    sharePdf: "Share PDF",
    profile: "Profile, {{unit}}",
    criticalNote: "Marked sizes are critical.",
    referenceNote: "Flange {{number}}: {{references}}.",
    outsideNote: "Lengths are outside lengths unless noted.",
    blank: "Blank, with bend lines from the first edge, {{unit}}",
    tools: "Tools",
    toolHeight: "Height {{height}}",
  },
  shareFailed: "Couldn't share or print. Try again.",
  hints: {
    angle: { inside: "inside", bend: "bend" },
    contactDepth: "{{unit}} from sheet contact",
    machineDepth: "{{unit}}, machine scale",
    gaugeHeight: "gauge height, {{unit}}",
    manualGaugeHeight: "set by hand, {{unit}}",
  },
  invalid: { title: "Don't run this program", message: "It has errors.", action: "Go to Sequence" },
  issuePrefixes: { error: "ERROR", warning: "Warning" },
  changed: {
    title: "Values changed since this program was saved",
    message:
      "The part, its blank, the setup or a correction changed. The values shown are the current ones.",
    previous: "was {{value}}",
    accept: "Accept",
  },
  depthStatus: {
    calculated: "Depths are calculated: no test bend yet",
    calculatedHelp:
      "Bend a scrap piece and enter the angle you get. Every depth is corrected, for the whole shop.",
    corrected_one: "Depths are corrected from {{count}} test bend",
    corrected_other: "Depths are corrected from {{count}} test bends",
    partly: "The tools of step {{stepNumbers}} have no test bend, so that depth is calculated.",
  },
  testBend: {
    action: "Enter a test bend",
    title: "Test bend",
    step: "Step",
    measured: { inside: "Measured inside angle", bend: "Measured bend angle" },
    target: "The target is {{angle}}.",
    depth: "Y that you ran",
    depthChoice: "Y was just corrected. Which one bent this piece?",
    result: "New Y: {{depth}}",
    resultMessage:
      "It corrects every part on this machine with this material, thickness, punch and die.",
    questioned: "That is {{deviation}} off the target. Check it before you save.",
    swapped: "That is {{deviation}} off the target. Are inside and bend angle swapped?",
    useAngle: "Use {{angle}}",
    saveAnyway: "Save anyway",
    refusals: {
      depthOutOfRange: "That Y is above the sheet, or past the bottom of the die. Check it.",
      correctionOutOfRange:
        "With that angle these tools can't reach the target. Check the angle and Y.",
    },
  },
  length: {
    action: "Correct a length",
    measured: "Measured length",
    target: "Flange {{numbers}} should measure {{length}} after this step ({{references}}).",
    flatTarget:
      "Right after this step, flanges {{numbers}} together should measure {{length}} ({{references}}).",
    result: "New X: {{backgauge}}",
    resultMessage: "It corrects this step only.",
    tooLarge:
      "That needs a correction of more than {{limit}}. Check the blank and which end you gauged.",
    remove: "Remove correction",
  },
  confirmTools: {
    title: "Check the tool heights",
    notice: "Y appears on the machine's scale once you have checked {{punch}} with {{die}}.",
    action: "Check tools",
    instructions:
      "Mount {{punch}} and {{die}}, lay the sheet on the die, and lower the ram slowly until the punch touches it.",
    reading: "The controller should read",
    warning:
      "If it reads anything else, stop: a tool height or the Y reference in Setup is wrong, and the punch could hit the die.",
    confirm: "It reads {{reading}}",
  },
} as const;
