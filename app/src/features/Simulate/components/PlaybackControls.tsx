import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../../common/components/IconButton";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { CONTROL_HEIGHT } from "../../../common/theme/metrics";
import type { Playback } from "../hooks/usePlayback";
import { useSimulateStyles } from "../styles/useSimulateStyles";

export function PlaybackControls({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  const styles = useSimulateStyles();
  const { isPlaying } = playback;
  const buttonProps = {
    size: useLayout().isPhone ? CONTROL_HEIGHT : 72,
    style: styles.controlButton,
  };

  return (
    <View style={styles.controls}>
      <IconButton
        {...buttonProps}
        icon="skip-previous"
        label={t("simulate.previous")}
        containerColor="neutralContainer"
        isDisabled={!playback.hasPrevious}
        onPress={playback.showPrevious}
      />
      <IconButton
        {...buttonProps}
        icon={isPlaying ? "pause" : "play"}
        label={isPlaying ? t("simulate.pause") : t("simulate.play")}
        color="onPrimary"
        containerColor="primary"
        onPress={isPlaying ? playback.pause : playback.playAll}
      />
      <IconButton
        {...buttonProps}
        icon="skip-next"
        label={t("common.next")}
        containerColor="neutralContainer"
        isDisabled={!playback.hasNext}
        onPress={playback.playNext}
      />
    </View>
  );
}
