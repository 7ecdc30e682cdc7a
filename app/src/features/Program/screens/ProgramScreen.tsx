import type { ReactNode } from "react";

export function ProgramScreen(): ReactNode {
  return null;
}
