export const adjust = {
  drawing: "The profile with its adjusted dimensions",
  flatLength: "Drawing's flat length",
  blankLength: "Blank length in hand",
  blankHelp: "Leave it empty to cut the blank to the flat length.",
  extra: "{{length}} extra",
  short: "{{length}} short",
  exact: "Exact",
  question: "Which sizes must be exact?",
  explanation: "The other flanges share the difference.",
  critical: "Critical",
  criticalLabel: "Flange {{number}} critical",
  toggleCritical: "Hold or release flange {{number}}",
  held: "Held",
  blankTitle: "Your blank, with bend lines from the first edge",
  blankDrawing: "Bend lines at {{positions}}",
  issues: {
    allFlangesCritical: "Leave at least one flange non-critical.",
    flangeWithoutLength:
      "This blank leaves flange {{number}} no length. Use a longer one, or hold fewer sizes.",
    largeDifference:
      "The blank is more than 10% off the flat length. Check that it is the right one.",
  },
} as const;
