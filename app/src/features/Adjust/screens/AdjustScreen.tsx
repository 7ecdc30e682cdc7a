import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../../../common/components/Card";
import { Screen } from "../../../common/components/Screen";
import { DrawingCanvas } from "../../../common/drawings/DrawingCanvas";
import { ProfileDrawing } from "../../../common/drawings/profile/ProfileDrawing";
import { FormScrollView } from "../../../common/fields/FormScrollView";
import { Keypad } from "../../../common/fields/Keypad";
import { useIsKeypadActive } from "../../../common/fields/KeypadProvider";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { useTextContext } from "../../../common/steps/useTextContext";
import { createAdjustedProfile } from "../../../context/part/adjustedProfile";
import { BlankField } from "../../../context/part/BlankField";
import { useOpenPart, useSizedPart } from "../../../context/part/OpenPartProvider";
import { usePreferences } from "../../../context/usePreferences";
import { BlankStrip } from "../components/BlankStrip";
import { CriticalList } from "../components/CriticalList";
import { useAdjustStyles } from "../styles/useAdjustStyles";

export function AdjustScreen(): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useAdjustStyles();
  const { isPhone, isSideBySide } = useLayout();
  const [{ angleConvention }] = usePreferences();
  const { content, editContent, activeSequence } = useOpenPart();
  const sizedPart = useSizedPart();
  const isKeypadActive = useIsKeypadActive();
  const profile = createAdjustedProfile(sizedPart, activeSequence?.steps, angleConvention, context);
  const isStripBesideForm = isSideBySide && !isPhone;

  function toggleCritical(flangeIndex: number): void {
    editContent(({ flanges }) => ({
      flanges: flanges.map((flange, index) =>
        index === flangeIndex ? { ...flange, critical: !flange.critical } : flange,
      ),
    }));
  }

  const drawing = (
    <DrawingCanvas label={t("adjust.drawing")} style={styles.canvas}>
      {(size) => (
        <ProfileDrawing
          profile={profile}
          size={size}
          getActionLabel={(index) => t("adjust.toggleCritical", { number: index + 1 })}
          onPressDimension={toggleCritical}
        />
      )}
    </DrawingCanvas>
  );

  return (
    <Screen style={styles.screen}>
      {isSideBySide && (
        <View style={styles.drawingColumn}>
          {drawing}
          {isStripBesideForm && !isKeypadActive && <BlankStrip />}
          <Keypad />
        </View>
      )}
      <View style={styles.formColumn}>
        <FormScrollView contentContainerStyle={styles.form}>
          {!isSideBySide && drawing}
          <Card style={styles.blankCard}>
            <BlankField
              value={content.blankLengthMm}
              analysis={sizedPart.analysis}
              onChange={(blankLengthMm) => editContent(() => ({ blankLengthMm }))}
            />
          </Card>
          <CriticalList onToggle={toggleCritical} />
          {!isStripBesideForm && <BlankStrip />}
        </FormScrollView>
      </View>
      {!isSideBySide && <Keypad />}
    </Screen>
  );
}
