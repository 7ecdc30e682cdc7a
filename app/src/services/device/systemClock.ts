import type { Clock } from "../dependencies";

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
