import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../components/Icon";
import { Text } from "../components/Text";
import type { IssueMessage } from "./describeStep";

export function IssueList({ issues }: { issues: readonly IssueMessage[] }): ReactNode {
  return issues.map(({ severity, message }) => (
    <View
      key={message}
      accessible
      role={severity === "error" ? "alert" : "status"}
      style={styles.issue}
    >
      <Icon name={severity === "error" ? "alert-octagon" : "alert-outline"} color={severity} />
      <Text variant="labelLarge" color={severity} style={styles.message}>
        {message}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  issue: { flexDirection: "row", gap: 10 },
  message: { flex: 1 },
});
