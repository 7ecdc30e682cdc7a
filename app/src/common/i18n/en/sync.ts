export const sync = {
  title: "Sync",
  syncNow: "Sync now",
  syncing: "Syncing",
  loadFailed: "Couldn't read the unsent changes",
  offline: "You're offline. Bendline keeps trying by itself.",
  statuses: { waiting: "Waiting to sync", conflict: "Conflict", refused: "Refused" },
  descriptions: {
    conflict: "These differ from the server's. Choose which version stays.",
    refused: "The server didn't accept these. They stay on this device until you decide.",
    waiting: "Saved on this device. They are sent as soon as the server answers.",
  },
  empty: {
    title: "Nothing is waiting",
    message:
      "Your changes are on the server. A draft stays on this device until you open it and finish it.",
  },
  collections: {
    parts: "Part",
    sequences: "Sequence",
    machines: "Machine",
    tools: "Tool",
    materials: "Material",
    testBends: "Test bend",
  },
  operations: { create: "New", update: "Changed", delete: "Deleted" },
  blocked: "Waits for a decision above",
  review: "Review",
  reviewLabel: "Review {{name}}",
  discard: {
    action: "Discard",
    title: "Discard your change to {{name}}?",
    message: "It is only on this device, and can't be brought back.",
    newSetupMessage:
      "It is only on this device. Any part or sequence that uses it will need another one.",
  },
  conflict: {
    title: "Two versions of {{name}}",
    edited: "It was changed on another device while you were changing it.",
    deletedOnServer:
      "It was deleted on another device. Keep mine brings it back with your changes.",
    partDeletedOnServer: "The part was deleted on another device. Keep mine saves yours as a copy.",
    deletedHere:
      "You deleted it, but it was changed on another device. Keep mine deletes it anyway.",
    missingOnServer: "The server doesn't have it. Keep mine sends it.",
    olderOnServer: "The server has an earlier version. Keep mine replaces it with yours.",
    draft: "This part also has an unfinished draft here. Take server discards that too.",
    mine: "Mine",
    server: "Server",
    keepMine: "Keep mine",
    takeServer: "Take server",
    later: "Later",
    copied: "Saved as a copy.",
  },
  fields: {
    flange: "Flange {{number}}",
    outline: "Outline",
    outlineValue: "{{pointCount}} points, {{width}} wide",
    depth: "Depth",
    measuredAngle: "Measured bend angle",
    yes: "Yes",
    no: "No",
  },
} as const;
