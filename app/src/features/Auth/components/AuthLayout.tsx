import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { BrandMark } from "../../../common/components/BrandMark";
import { Card } from "../../../common/components/Card";
import { Text } from "../../../common/components/Text";
import { FormScrollView } from "../../../common/fields/FormScrollView";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { useAuthStyles } from "../styles/useAuthStyles";
import { BrandPanel } from "./BrandPanel";

type Props = PropsWithChildren<{ title: string; description?: string; footer?: ReactNode }>;

/** A centred card, beside the brand on a wide screen and below it on any other. */
export function AuthLayout({ title, description, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useAuthStyles();
  const { isWide } = useLayout();
  return (
    <SafeAreaView style={styles.screen}>
      {isWide && <BrandPanel />}
      <View style={styles.column}>
        <FormScrollView contentContainerStyle={styles.content}>
          {!isWide && (
            <View style={styles.brand}>
              <BrandMark size={48} />
              <Text variant="headlineLarge">{t("common.appName")}</Text>
            </View>
          )}
          <Card style={styles.card}>
            <View style={styles.heading}>
              <Text role="heading" variant="headlineMedium">
                {title}
              </Text>
              {description !== undefined && <Text color="secondaryText">{description}</Text>}
            </View>
            {children}
          </Card>
          {footer}
        </FormScrollView>
      </View>
    </SafeAreaView>
  );
}
