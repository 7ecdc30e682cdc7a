export const settings = {
  title: "Settings",
  unit: {
    title: "Unit",
    description:
      "For sizes and drawings on this device. Switching changes no part. Axis values use each machine's unit, with this one beside it.",
    mm: "mm",
    inch: "inch",
  },
  theme: { title: "Theme", light: "Light", dark: "Dark", automatic: "Automatic" },
  account: { title: "Account", openSync: "Sync status" },
  password: {
    change: "Change password",
    current: "Current password",
    help: "At least 8 characters. Your other devices will be signed out.",
    changed: "Password changed.",
  },
  signOut: {
    title: "Sign out?",
    message: "Your shop's parts will be removed from this device.",
    offline: "You're offline. Signing in again needs a connection.",
    unsent_one:
      "{{count}} change hasn't been sent. It stays on this device until you sign in again.",
    unsent_other:
      "{{count}} changes haven't been sent. They stay on this device until you sign in again.",
  },
} as const;
