import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { Haptics } from "./types";

export const haptics: Haptics = {
  playTick: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playError: () => void notificationAsync(NotificationFeedbackType.Error),
};
