import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import type { TFunction } from "i18next";

/** `2 min ago`, `Today, 09:12`, `Yesterday`, `Jan 5` */
export function formatRelativeTime(timeMs: number, currentTimeMs: number, t: TFunction): string {
  const minuteCount = differenceInMinutes(currentTimeMs, timeMs);
  const dayCount = differenceInCalendarDays(currentTimeMs, timeMs);
  if (minuteCount < 1) return t("common.time.justNow");
  if (minuteCount < 60) return t("common.time.minutesAgo", { minuteCount });
  if (dayCount === 0) return t("common.time.today", { time: format(timeMs, "HH:mm") });
  if (dayCount === 1) return t("common.time.yesterday");
  return format(timeMs, isSameYear(timeMs, currentTimeMs) ? "MMM d" : "MMM d, yyyy");
}
