import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";
import { FIELD_RADIUS } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = PropsWithChildren<{ icon: IconName; title: string; description: string }>;

/** A row of a `Section`. `children` are its actions, which wrap below the text when it is narrow. */
export function ListRow({ icon, title, description, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <View style={styles.icon}>
          <Icon name={icon} size={24} color="onPrimaryContainer" />
        </View>
        <View style={styles.text}>
          <Text variant="titleMedium" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="bodySmall" color="secondaryText" numberOfLines={4}>
            {description}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 8,
    paddingTop: 14,
    borderTopWidth: 1,
    borderColor: palette.cardBorder,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
  },
  icon: { padding: 10, borderRadius: FIELD_RADIUS, backgroundColor: palette.primaryContainer },
  text: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: 8 },
}));
