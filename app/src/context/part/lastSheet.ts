import { isLive } from "../../services/api/recordRules";
import type { Material, Part } from "../../services/api/records";
import type { ShopServices } from "../../services/shop/openShop";
import { useLocalState } from "../useLocalState";

const LAST_SHEET_KEY = "lastSheet";

type Sheet = Pick<Part, "materialId" | "thicknessMm">;

export function storeLastSheet(
  shop: ShopServices,
  { materialId, thicknessMm }: Sheet,
): Promise<void> {
  return shop.localState.set(LAST_SHEET_KEY, { materialId, thicknessMm });
}

/** The material and thickness that a new part starts with: those that this user saved last. */
export function useLastSheet(materials: readonly Material[]): Sheet | undefined {
  const { data: sheet } = useLocalState<Sheet>(LAST_SHEET_KEY);
  const material = materials.find(({ id }) => id === sheet?.materialId);
  return sheet && material && isLive(material) ? sheet : undefined;
}
