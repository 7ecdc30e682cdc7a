import type { Collection } from "../../services/api/records";
import type { IconName } from "./Icon";

export const COLLECTION_ICONS: Record<Collection, IconName> = {
  parts: "vector-polyline",
  sequences: "format-list-numbered",
  machines: "factory",
  tools: "tools",
  materials: "layers-outline",
  testBends: "angle-acute",
};
