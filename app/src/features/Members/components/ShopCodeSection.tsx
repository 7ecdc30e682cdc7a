import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Section } from "../../../common/components/Section";
import { useServices } from "../../../context/ServicesProvider";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useSession } from "../../../context/useSession";
import { CodeText } from "./CodeText";

export function ShopCodeSection(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { me, serverUrl } = useSession();
  const showError = useErrorSnackbar();
  if (!me?.shop) return null;

  const { name: shopName, code } = me.shop;

  function shareCode(): void {
    device.files
      .shareText(shopName, t("members.shopCode.message", { shopName, serverUrl, code }))
      .catch(showError);
  }

  return (
    <Section title={t("members.shopCode.title")} description={t("members.shopCode.description")}>
      <View style={styles.row}>
        <CodeText code={code} />
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={t("members.shopCode.share")}
          onPress={shareCode}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
});
