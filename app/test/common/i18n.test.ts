import { createI18n } from "../../src/common/i18n/createI18n";
import { formatRelativeTime } from "../../src/common/text/formatRelativeTime";

test("selects plural forms without Intl.PluralRules, which Hermes lacks", () => {
  jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
    throw new TypeError("Intl.PluralRules is not a constructor");
  });
  const { t } = createI18n();

  expect([1, 3].map((count) => t("parts.flangeCount", { count }))).toEqual([
    "1 flange",
    "3 flanges",
  ]);
});

test.each([
  ["2026-01-08T12:00:20", "Just now"],
  ["2026-01-08T11:58:00", "2 min ago"],
  ["2026-01-08T09:12:00", "Today, 09:12"],
  ["2026-01-07T23:00:00", "Yesterday"],
  ["2026-01-05T08:00:00", "Jan 5"],
  ["2025-12-18T08:00:00", "Dec 18, 2025"],
])("formats %s relative to noon on 2026-01-08", (time, expectedText) => {
  expect(
    formatRelativeTime(Date.parse(time), Date.parse("2026-01-08T12:00:00"), createI18n().t),
  ).toBe(expectedText);
});
