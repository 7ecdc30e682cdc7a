import type { PartContent } from "../../../context/part/partContent";
import { sizeSchema } from "../../../context/part/partSchema";
import { useFieldErrorText } from "../../../context/part/useFieldErrorText";

/** Returns a message for each invalid field, by path, such as `flanges.2.lengthMm`. */
export function useSizeErrors(content: PartContent): Partial<Record<string, string>> {
  const describeFieldError = useFieldErrorText();
  const issues = sizeSchema.safeParse(content).error?.issues ?? [];
  return Object.fromEntries(
    issues.map((issue) => [issue.path.join("."), describeFieldError(issue)]),
  );
}
