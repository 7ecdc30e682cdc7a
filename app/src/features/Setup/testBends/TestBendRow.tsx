import { useMutation } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../../common/components/Badge";
import { ConfirmDialog } from "../../../common/components/ConfirmDialog";
import { IconButton } from "../../../common/components/IconButton";
import { SyncStatusBadge } from "../../../common/components/SyncStatusBadge";
import { Text } from "../../../common/components/Text";
import { createStylesHook } from "../../../common/theme/createStylesHook";
import { convertAngle } from "../../../common/units/convertAngle";
import { formatExactQuantity, formatQuantity } from "../../../common/units/formatQuantity";
import { ANGLE } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useSession } from "../../../context/useSession";
import { useShop } from "../../../context/useShop";
import type { Machine } from "../../../services/api/records";
import { useQueueStatus } from "../hooks/useQueueStatus";
import { useSetup } from "../hooks/useSetup";
import { getMeasurementTime, type TestBendEntry } from "./groupTestBends";

const STATUS_BADGES = {
  effective: { tone: "success", icon: "check" },
  replaced: { tone: "neutral", icon: "close" },
  outdated: { tone: "warning", icon: "close" },
} as const;

export function TestBendRow({
  entry: { testBend, status },
  machine,
}: {
  entry: TestBendEntry;
  machine: Machine;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fineLength } = useUnits();
  const { records } = useShop();
  const { isReadOnly } = useSetup();
  const isAuthor = useSession().me?.id === testBend.ownerId;
  const queueStatus = useQueueStatus(testBend.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => records.delete("testBends", testBend.id) });
  const result = t("setup.testBends.result", {
    angle: formatExactQuantity(
      convertAngle(testBend.measuredBendAngleDeg, machine.angleConvention),
      ANGLE,
    ),
    depth: formatQuantity(testBend.depthMm, fineLength),
  });

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="titleLarge">{result}</Text>
        <Text variant="bodySmall" color="secondaryText">
          {format(getMeasurementTime(testBend), "PPp")}
        </Text>
        <View style={styles.badges}>
          <Badge label={t(`setup.testBends.statuses.${status}`)} {...STATUS_BADGES[status]} />
          {queueStatus && <SyncStatusBadge status={queueStatus} />}
        </View>
      </View>
      {(isAuthor || !isReadOnly) && (
        <IconButton
          icon="delete-outline"
          color="error"
          label={t("setup.testBends.delete", { result })}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          isPending={deletion.isPending}
          title={t("setup.testBends.deleteTitle")}
          message={
            deletion.isError
              ? t("setup.delete.failed")
              : t("setup.testBends.deleteMessage", { result })
          }
          confirmLabel={t("common.delete")}
          onConfirm={() => deletion.mutate()}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 14,
    borderTopWidth: 1,
    borderColor: palette.cardBorder,
  },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 4 },
}));
