import { useCallback, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Card } from "../../../common/components/Card";
import { Notice } from "../../../common/components/Notice";
import { Screen } from "../../../common/components/Screen";
import { Keypad } from "../../../common/fields/Keypad";
import { useIsKeypadActive } from "../../../common/fields/KeypadProvider";
import type { NumberFieldHandle } from "../../../common/fields/NumberField";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { PartScreenProps } from "../../../common/routes";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { isLive } from "../../../services/api/recordRules";
import { FlangeTable } from "../components/FlangeTable";
import { SheetBar } from "../components/SheetBar";
import { SheetFields } from "../components/SheetFields";
import { SizeDrawing } from "../components/SizeDrawing";
import { SizeSummary } from "../components/SizeSummary";
import { useSizeStyles } from "../styles/useSizeStyles";

/** From this width, a portrait window has room for the keypad beside the table. */
const MIN_SIDE_KEYPAD_WINDOW_WIDTH = 780;

export function SizeScreen({ navigation }: PartScreenProps<"Size">): ReactNode {
  const { t } = useTranslation();
  const styles = useSizeStyles();
  const { isPhone, isSideBySide } = useLayout();
  const { content, materials } = useOpenPart();
  const lengthFieldsRef = useRef<(NumberFieldHandle | null)[]>([]);
  const [lastSelectedIndex, setSelectedIndex] = useState(0);
  const selectedIndex = Math.min(lastSelectedIndex, content.flanges.length - 1);
  // A phone in landscape has no room below the table, so the keypad replaces the drawing.
  const isKeypadBeside = isPhone && isSideBySide;
  const isDrawingHidden = useIsKeypadActive() && isKeypadBeside;
  const isPortraitTablet =
    useWindowDimensions().width >= MIN_SIDE_KEYPAD_WINDOW_WIDTH && !isSideBySide;
  const TablePanel = isPhone ? View : Card;

  const registerLengthField = useCallback(
    (index: number, field: NumberFieldHandle | null): void => {
      lengthFieldsRef.current[index] = field;
    },
    [],
  );

  return (
    <Screen style={styles.screen}>
      <View style={[styles.drawingColumn, isDrawingHidden && styles.hidden]}>
        {!materials.some(isLive) && (
          <Notice
            tone="warning"
            message={t("size.noMaterial")}
            action={{
              label: t("common.openSetup"),
              onPress: () => navigation.navigate("Setup", { tab: "materials" }),
            }}
          />
        )}
        {!isPhone && <SheetFields />}
        <SizeDrawing
          selectedIndex={selectedIndex}
          onSelect={(index) => lengthFieldsRef.current[index]?.focus()}
        />
        {isPhone ? <SheetBar /> : <SizeSummary />}
      </View>
      {isDrawingHidden && (
        <View style={styles.keypadColumn}>
          <Keypad />
        </View>
      )}
      <TablePanel style={[styles.tableColumn, isPortraitTablet && styles.portraitTable]}>
        <FlangeTable
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          onLengthField={registerLengthField}
        />
        {!isKeypadBeside && (
          <Keypad isPersistent={!isPhone} style={isPortraitTablet && styles.portraitKeypad} />
        )}
      </TablePanel>
    </Screen>
  );
}
