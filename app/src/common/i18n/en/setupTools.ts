export const tools = {
  title: "Tools",
  add: "Add tool",
  new: "New tool",
  empty: "No tools yet",
  typical: "Typical values. Check them against your tool, then save.",
  summary: "{{kind}} · R{{radius}} · H{{height}}",
  radiusLabel: "R{{radius}}",
  kinds: { punch: "Punch", die: "Die" },
  templates: {
    straightPunch: "Straight punch",
    gooseneckPunch: "Gooseneck punch",
    acutePunch: "Acute punch",
    vDie: "V die",
  },
  names: {
    straightPunch: "Straight {{angle}}",
    gooseneckPunch: "Gooseneck {{angle}}",
    acutePunch: "Acute {{angle}}",
    vDie: "V{{opening}} {{angle}}",
  },
  drawing: {
    punch: "Punch with a tip of {{angle}} and radius {{radius}}",
    die: "Die with a V of {{opening}} at {{angle}}",
  },
  angles: { punch: "Tip angle", die: "V angle" },
  fields: {
    tipRadiusMm: "Tip radius",
    heightMm: "Working height",
    bladeWidthMm: "Blade width",
    bladeHeightMm: "Blade height",
    shankWidthMm: "Shank width",
    noseWidthMm: "Nose width",
    throatDepthMm: "Throat depth",
    neckWidthMm: "Neck width",
    dieOpeningMm: "V opening",
    dieShoulderRadiusMm: "Shoulder radius",
    bodyWidthMm: "Body width",
    baseWidthMm: "Base width",
    baseHeightMm: "Base height",
    maxLoadKnPerM: "Max load",
  },
  heightHelp: {
    punch: "Working height runs from the tip to the face that seats on the ram, without the tang.",
    die: "Working height runs from the top to the face that seats on the table, without the tang.",
  },
  loadHelp: "Max load is usually marked on the tool. Left empty, it isn't checked.",
  dependentMinimum: "At least {{min}} with these sizes.",
  seatingFace: "Seating face and working height ({{unit}})",
  markFace: "Seats on face {{letter}}",
} as const;

export const dxf = {
  title: "Import DXF",
  reading: "Reading the drawing…",
  pickFailed: "Couldn't open the file. Try again.",
  pickAnother: "Choose another file",
  drawing: "The outline in the file",
  outline: "The file has {{outlineCount}} outlines",
  groove: "V in use",
  kind: "Kind of tool",
  unit: "Unit of the drawing",
  units: { mm: "mm", inch: "inch", cm: "cm" },
  unitInferred: "The file names no unit that fits, so this is a guess. Check the sizes.",
  rotate: "Rotate",
  mirror: "Mirror",
  confirm: "Confirm",
  markFace: "Tap the letter of the face it seats on.",
  implausibleSize: "In this unit the outline is too large or too small to be a tool.",
  notFound: {
    punch: "Rotate until the tip points down.",
    die: "Rotate until the V opens upward.",
  },
  point: "X {{x}}, Y {{y}}",
  gap: "The gap is circled. In the drawing it runs from {{start}} to {{end}}.",
  crossing: "The crossing is circled. In the drawing it is at {{point}}.",
  errors: {
    tooLarge: {
      title: "The file is over 5 MB",
      message: "Copy the tool's outline into a new drawing and save that as DXF.",
    },
    dwgFile: {
      title: "This is a DWG file",
      message: "Open it in a CAD program and save it as DXF, or ask the maker for the DXF.",
    },
    binaryDxf: {
      title: "This is a binary DXF file",
      message: "Save it again from your CAD program as ASCII DXF.",
    },
    notDxf: {
      title: "This isn't a DXF file",
      message: "Choose the maker's drawing of the tool's profile. Its name ends in .dxf.",
    },
    damaged: {
      title: "The file is damaged or incomplete",
      message: "Download it again, or save it again from your CAD program.",
    },
    tooComplex: {
      title: "The drawing has too much detail",
      message: "Keep only the tool's outline, with at most 2,000 points, and save it again.",
    },
    noGeometry: {
      title: "No closed outline found",
      message:
        "The profile must be drawn in model space with solid lines, arcs or polylines, on a layer that is turned on.",
    },
    spline: {
      title: "The outline uses splines",
      message: "In your CAD program, convert the splines to arcs or polylines and save it again.",
    },
    openOutline: {
      title: "The outline isn't closed",
      message: "Join the two ends in your CAD program and save it again.",
    },
    crossedOutline: {
      title: "The outline crosses itself",
      message: "Trim the lines there in your CAD program and save it again.",
    },
    noTool: {
      title: "No punch tip or V found",
      message:
        "The file must show the tool's profile from the end, at full size, with the flat face it seats on.",
    },
    unreadable: {
      title: "Couldn't read the file",
      message: "Save it on this device and choose it again.",
    },
  },
} as const;
