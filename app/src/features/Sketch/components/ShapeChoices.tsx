import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Text } from "../../../common/components/Text";
import { PolylineThumbnail } from "../../../common/drawings/profile/ProfileThumbnail";
import { getShapePoints, STARTING_SHAPES, type StartingShape } from "../startingShapes";
import { useSketchStyles } from "../styles/useSketchStyles";

const THUMBNAIL_SIZE = { width: 92, height: 54 };

export function ShapeChoices({
  onChoose,
}: {
  onChoose: (shape: StartingShape) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useSketchStyles();
  return (
    <View style={styles.shapes}>
      {STARTING_SHAPES.map((shape) => (
        <TouchableRipple
          key={shape}
          borderless
          role="button"
          aria-label={t(`sketch.shapes.${shape}`)}
          onPress={() => onChoose(shape)}
          style={styles.shape}
        >
          <>
            <PolylineThumbnail points={getShapePoints(shape)} size={THUMBNAIL_SIZE} />
            <Text variant="labelSmall" numberOfLines={1}>
              {t(`sketch.shapes.${shape}`)}
            </Text>
          </>
        </TouchableRipple>
      ))}
    </View>
  );
}
