import { machines, reference } from "./setupMachines";
import { dxf, tools } from "./setupTools";

const materials = {
  title: "Materials",
  add: "Add material",
  new: "New material",
  empty: "No materials yet",
  typical: "Typical values. Check them against your sheet, then save.",
  summary: "{{tensile}} · k {{kFactor}} · springback {{springback}}",
  fields: {
    tensileMPa: "Tensile strength",
    kFactor: "K-factor",
    radiusFactor: "Radius factor",
    springbackDeg: "Springback",
    gaugeTable: "Gauge table",
  },
  help: {
    tensileMPa: "From the mill certificate. It sets the force.",
    kFactor: "Sets the blank length. Raise it if parts come out short.",
    radiusFactor: "Inside radius ÷ V opening. About 0.16 for mild steel.",
    springbackDeg: "How far a 90° bend opens when the punch lifts.",
    gaugeTable: "Lets operators pick the thickness by gauge number.",
  },
  gaugeTables: {
    steel: "Steel",
    galvanized: "Galvanized steel",
    stainless: "Stainless steel",
    aluminum: "Aluminum",
    none: "None",
  },
  dinValue: "Use at most 0.5. DIN values are twice ours: if this is one, enter {{half}}.",
  dinHint: "{{rangeError}} DIN values are twice ours.",
  example: {
    title: "{{thickness}} sheet, 90°, {{opening}} V",
    radius: "Inside radius",
    deduction: "Deduction",
    force: "Force",
  },
} as const;

const testBends = {
  title: "Test bends",
  empty: "No test bends yet",
  emptyMessage:
    "When an angle comes out wrong, enter what you measured on Program or Run. It corrects every part with the same machine, material, thickness and tools.",
  openParts: "Open Parts",
  summary: "{{punch}} · {{die}}\n{{machine}} · {{effectiveCount}} of {{totalCount}} in use",

  plot: "Plot of depth against angle, calculated and corrected",
  depthAxis: "Depth from sheet contact ({{unit}})",
  calculated: "Calculated",
  corrected: "Corrected",
  result: "{{angle}} at {{depth}}",
  statuses: {
    effective: "In use",
    replaced: "Replaced by a newer one",
    outdated: "Tools or Y reference changed",
  },
  delete: "Delete {{result}}",
  deleteTitle: "Delete this test bend?",
  deleteMessage: "Depths will be worked out without {{result}}, on every device.",
} as const;

export const setup = {
  title: "Setup",
  machines,
  reference,
  tools,
  dxf,
  materials,
  testBends,
  choose: "Choose",
  saved: "Saved",
  restored: "Your unsaved changes are back. Save to keep them.",
  saveFailed: "Couldn't save on this device. Your changes are still here.",
  loadFailed: "Couldn't load Setup",
  firstSync: "Waiting for your shop's setup from the server…",
  numberRequired: "Enter a number.",
  outOfRange: "Enter {{min}} to {{max}}.",

  backgaugeSide: "BACKGAUGE",
  typicalValues: "Typical values",
  typicalReadOnly: "Typical values that nobody has checked yet.",
  readOnly: "View only",
  readOnlyMessage: "Ask a setup lead to change this.",
  emptyReadOnly: "Ask your setup lead or administrator to fill in Setup.",
  starterSet: {
    add: "Add starter set",
    message:
      "Start with a typical brake, four materials, three punches and a range of dies, then check them against your own. Or add yours one by one with the + button.",
    partialMessage:
      "The starter set fills the empty tabs with typical values to check. Or add your own with the + button.",
    added: "Starter set added. Check its typical values.",
    failed: "Couldn't add the starter set. Try again.",
  },
  discard: {
    title: "Discard your changes?",
    message: "They haven't been saved.",
    confirm: "Discard",
    cancel: "Keep editing",
  },
  delete: {
    title: "Delete {{name}}?",
    unused: "No part uses it.",
    inUse_one:
      "{{count}} part uses it. That part keeps working, but it can't be chosen for new work.",
    inUse_other: "{{count}} parts use it. They keep working, but it can't be chosen for new work.",
    unknownUse: "Parts that use it keep working, but it can't be chosen for new work.",
    failed: "Couldn't delete it. Try again.",
  },
  sync: {
    conflictMessage: "Someone else changed this too.",
    refusedMessage: "The server refused your change.",
    review: "Review",
  },
} as const;
