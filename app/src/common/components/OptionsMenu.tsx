import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View, type StyleProp, type ViewStyle } from "react-native";
import { Menu } from "react-native-paper";

import { useBackButton } from "../hooks/useBackButton";
import { createStylesHook } from "../theme/createStylesHook";
import { CONTROL_HEIGHT, FIELD_RADIUS, MAX_FONT_SCALE } from "../theme/metrics";
import type { Palette } from "../theme/palette";
import { usePalette } from "../theme/themes";
import { Icon, type IconName } from "./Icon";

export type MenuOption = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
};

type Props = {
  options: readonly MenuOption[];
  renderAnchor: (openMenu: () => void) => ReactNode;
  style?: StyleProp<ViewStyle>;
};

function getOptionColor(option: MenuOption): keyof Palette {
  if (option.isDisabled) return "outline";
  if (option.isDestructive) return "error";
  return option.isSelected ? "onPrimaryContainer" : "text";
}

export function OptionsMenu({ options, renderAnchor, style }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);

  useBackButton(isOpen, () => setIsOpen(false));

  function openMenu(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function renderOption(option: MenuOption, index: number): ReactNode {
    const { icon } = option;
    const color = getOptionColor(option);
    return (
      <Menu.Item
        key={index}
        title={option.label}
        accessibilityLabel={option.label}
        accessibilityState={{ selected: option.isSelected }}
        leadingIcon={icon && (() => <Icon name={icon} size={24} color={color} />)}
        trailingIcon={option.isSelected ? "check" : undefined}
        disabled={option.isDisabled}
        titleMaxFontSizeMultiplier={MAX_FONT_SCALE}
        contentStyle={styles.optionTitle}
        titleStyle={{ color: palette[color] }}
        style={[styles.option, option.isSelected && styles.selectedOption]}
        onPress={() => {
          setIsOpen(false);
          option.onPress();
        }}
      />
    );
  }

  // A closed Paper Menu runs its closing animation on mount, which takes the focus and drops an
  // early tap. Mounting it only while open avoids both.
  return (
    <View style={style}>
      {renderAnchor(openMenu)}
      {isOpen && (
        <View style={styles.menuPosition}>
          <Menu
            visible
            anchor={<View style={styles.menuAnchor} />}
            statusBarHeight={0}
            keyboardShouldPersistTaps="handled"
            overlayAccessibilityLabel={t("common.closeMenu")}
            contentStyle={styles.menu}
            onDismiss={() => setIsOpen(false)}
          >
            {options.map(renderOption)}
          </Menu>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  menuPosition: { position: "absolute", left: 0, right: 0, bottom: -4 },
  menuAnchor: { height: 1 },
  menu: { borderRadius: FIELD_RADIUS, borderWidth: 1, borderColor: palette.cardBorder },
  option: { height: CONTROL_HEIGHT, minWidth: 220, maxWidth: 340 },
  optionTitle: { flexGrow: 1, flexShrink: 1, maxWidth: 280 },
  selectedOption: { backgroundColor: palette.primaryContainer },
}));
