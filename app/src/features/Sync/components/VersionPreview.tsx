import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../../common/components/Badge";
import { Text } from "../../../common/components/Text";
import { ProfileThumbnail } from "../../../common/drawings/profile/ProfileThumbnail";
import { ToolDrawing } from "../../../common/drawings/ToolDrawing";
import { useMeasuredSize } from "../../../common/layout/useMeasuredSize";
import { isLive } from "../../../services/api/recordRules";
import type { AnyRecord } from "../../../services/api/records";

const PREVIEW_HEIGHT = 104;

type Props = { title: string; record?: AnyRecord };

/** The heading of one side of a conflict, with a drawing for a part or a tool. */
export function VersionPreview({ title, record }: Props): ReactNode {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();

  function renderDrawing(): ReactNode {
    if (!record || !isLive(record))
      return <Badge tone="error" icon="delete-outline" label={t("sync.operations.delete")} />;
    if ("profilePolygon" in record) return <ToolDrawing tool={record} style={styles.tool} />;
    return (
      "flanges" in record &&
      size && (
        <ProfileThumbnail profile={record} size={{ width: size.width, height: PREVIEW_HEIGHT }} />
      )
    );
  }

  return (
    <View style={styles.column} onLayout={handleLayout}>
      <Text variant="titleMedium">{title}</Text>
      {renderDrawing()}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 6 },
  tool: { height: PREVIEW_HEIGHT },
});
