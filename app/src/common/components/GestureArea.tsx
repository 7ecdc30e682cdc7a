import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  type ComposedGesture,
  type PanGesture,
} from "react-native-gesture-handler";

/** Covers its parent and receives `gesture`, so that hit testing never enters the SVG below it. */
export function GestureArea({ gesture }: { gesture: ComposedGesture | PanGesture }): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.area} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
