import type { PropsWithChildren, ReactNode, Ref } from "react";
import { View, type StyleProp, type ViewInstance, type ViewStyle } from "react-native";

import { Icon } from "../components/Icon";
import { Text } from "../components/Text";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { createStylesHook } from "../theme/createStylesHook";

export type FieldProps = {
  label: string;
  /** The label is still read by screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  helperText?: string;
  isReadOnly?: boolean;
  style?: StyleProp<ViewStyle>;
};

type Props = PropsWithChildren<
  Omit<FieldProps, "isReadOnly"> & { ref?: Ref<ViewInstance>; onLayout?: () => void }
>;

/** The label on a field's outline, and the error or helper text below it. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  error,
  helperText,
  style,
  ref,
  onLayout,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={style} onLayout={onLayout}>
      {children}
      {!isLabelHidden && (
        <View aria-hidden style={styles.label}>
          <Text variant="labelSmall" color={error ? "error" : "secondaryText"} numberOfLines={1}>
            {label}
          </Text>
        </View>
      )}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && helperText !== undefined && (
        <Text variant="bodySmall" color="secondaryText" style={styles.helperText}>
          {helperText}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={18} color="error" />
      <Text variant="labelMedium" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  label: {
    position: "absolute",
    top: -8,
    left: 10,
    maxWidth: "88%",
    paddingHorizontal: 5,
    borderRadius: 6,
    backgroundColor: palette.card,
    pointerEvents: "none",
  },
  helperText: { paddingTop: 4, paddingHorizontal: 4 },
  error: { flexDirection: "row", gap: 4, paddingTop: 4, paddingHorizontal: 2 },
  errorText: { flex: 1 },
}));
