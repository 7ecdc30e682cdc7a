export const parts = {
  title: "Parts",
  newPart: "New part",
  search: "Search",
  searchPlaceholder: "Search by name or material",
  clearSearch: "Clear search",
  empty: "No parts yet — tap New part.",
  noResults: {
    title: "No part matches “{{search}}”",
    message: "Try part of its name, or its material.",
  },
  firstSync: "Loading your shop's parts…",
  loadFailed: "Couldn't load your parts",
  open: "Open {{name}}",
  actions: "Actions for {{name}}",
  flangeCount_one: "{{count}} flange",
  flangeCount_other: "{{count}} flanges",
  draft: "Draft",
  membersLabel: "Members, {{requestCount}} waiting",
  delete: {
    title: "Delete {{name}}?",
    message: "The part and its sequences are deleted for the whole shop.",
    draftMessage: "This draft is only on this device.",
  },
  discardDraft: {
    action: "Discard draft",
    title: "Discard the draft of {{name}}?",
    message: "The part goes back to its last complete version.",
  },
  setupNeeded: {
    title: "Set up your brake first",
    message: "A sequence needs a machine, a material and tools.",
  },
  banner: {
    offline: "You're offline. You can keep working.",
    offlineUnsent_one:
      "You're offline. {{count}} change is saved on this device and will sync when you're back.",
    offlineUnsent_other:
      "You're offline. {{count}} changes are saved on this device and will sync when you're back.",
    held_one: "{{count}} change needs your decision.",
    held_other: "{{count}} changes need your decision.",
    failed: "Sync failed. Your changes are saved on this device.",
  },
} as const;
