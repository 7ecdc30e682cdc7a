import { files } from "./files";
import { haptics } from "./haptics";
import { printing } from "./printing";
import type { DeviceServices } from "./types";

export function createDeviceServices(): DeviceServices {
  return { haptics, files, printing };
}
