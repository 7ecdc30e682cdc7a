import { useMutation } from "@tanstack/react-query";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Card } from "../../../common/components/Card";
import { OptionsMenu, type MenuOption } from "../../../common/components/OptionsMenu";
import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { Statistic } from "../../../common/components/Statistic";
import { ProfileThumbnail } from "../../../common/drawings/profile/ProfileThumbnail";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { useServices } from "../../../context/ServicesProvider";
import type { Program } from "../program";
import { formatProgramText } from "../programText";
import { renderSetupSheet } from "../sheet/setupSheet";
import { useProgramStyles } from "../styles/useProgramStyles";

const THUMBNAIL_SIZE = { width: 104, height: 68 };

export function ProgramSummary({
  planned,
  program,
}: {
  planned: PlannedPart;
  program: Program;
}): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useProgramStyles();
  const { isPhone } = useLayout();
  const {
    device: { files, printing },
    clock,
  } = useServices();
  const showSnackbar = useSnackbar();

  function exportProgram(target: "text" | "printer" | "pdf"): Promise<void> {
    if (target === "text") return files.shareText(program.title, formatProgramText(program, t));
    const sheet = renderSetupSheet(
      planned,
      program,
      format(clock.getCurrentTime(), "PPp"),
      context,
    );
    return target === "pdf" ? printing.sharePdf(program.title, sheet) : printing.printHtml(sheet);
  }

  const {
    mutate,
    isPending,
    variables: target,
  } = useMutation({
    mutationFn: exportProgram,
    onError: () => showSnackbar(t("program.shareFailed")),
  });
  const sheetOptions: MenuOption[] = [
    { label: t("program.sheet.print"), icon: "printer-outline", onPress: () => mutate("printer") },
    { label: t("program.sheet.sharePdf"), icon: "file-pdf-box", onPress: () => mutate("pdf") },
  ];

  return (
    <Card hasPadding={false} style={styles.summary}>
      {!isPhone && <ProfileThumbnail profile={planned.input.part} size={THUMBNAIL_SIZE} />}
      <View style={styles.figures}>
        {program.figures.map((figure) => (
          <Statistic key={figure.label} {...figure} style={styles.figure} />
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          isCompact={isPhone}
          variant="tonal"
          icon="share-variant-outline"
          label={t("program.shareText")}
          isPending={isPending && target === "text"}
          onPress={() => mutate("text")}
          style={styles.action}
        />
        <OptionsMenu
          options={sheetOptions}
          style={styles.action}
          renderAnchor={(openMenu) => (
            <Button
              isCompact={isPhone}
              variant="tonal"
              icon="printer-outline"
              label={t("program.sheet.title")}
              isPending={isPending && target !== "text"}
              onPress={openMenu}
            />
          )}
        />
      </View>
    </Card>
  );
}
