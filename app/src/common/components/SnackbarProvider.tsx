import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Snackbar } from "react-native-paper";

import { useRequiredContext } from "../hooks/useRequiredContext";
import { FIELD_RADIUS, MAX_FONT_SCALE } from "../theme/metrics";

const DURATION_MS = 5000;
const MAX_WIDTH = 560;

type SnackbarAction = { label: string; onPress: () => void };
type ShowSnackbar = (message: string, action?: SnackbarAction) => void;
type Entry = { id: number; message: string; action?: SnackbarAction };

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const width = Math.min(0.94 * useWindowDimensions().width, MAX_WIDTH);
  const [entry, setEntry] = useState<Entry | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setEntry((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {entry && (
        <Snackbar
          key={entry.id}
          visible
          duration={DURATION_MS}
          action={entry.action}
          pointerEvents={entry.action ? "box-none" : "none"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onDismiss={() => setEntry((current) => (current === entry ? null : current))}
          wrapperStyle={styles.wrapper}
          style={[styles.snackbar, { width }]}
        >
          {entry.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, "SnackbarProvider");
}

const styles = StyleSheet.create({
  wrapper: { alignItems: "center" },
  snackbar: { marginBottom: 16, borderRadius: FIELD_RADIUS },
});
