import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { ListRow } from "../../../common/components/ListRow";
import { Screen } from "../../../common/components/Screen";
import { ScreenHeader } from "../../../common/components/ScreenHeader";
import { ScrollColumn } from "../../../common/components/ScrollColumn";
import { Section } from "../../../common/components/Section";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import type { RootScreenProps } from "../../../common/routes";
import { joinDetails } from "../../../common/text/joinDetails";
import { useUnits } from "../../../common/units/UnitsProvider";
import { usePreferences } from "../../../context/usePreferences";
import { useSession } from "../../../context/useSession";
import { PasswordDialog } from "../components/PasswordDialog";
import { SignOutDialog } from "../components/SignOutDialog";

const LENGTH_UNITS = ["mm", "inch"] as const;
const THEME_MODES = ["light", "dark", "automatic"] as const;

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  const { me, serverUrl } = useSession();
  const units = useUnits();
  const [preferences, updatePreferences] = usePreferences();
  const [dialog, setDialog] = useState<"password" | "signOut" | null>(null);

  return (
    <Screen
      hasPadding={false}
      header={<ScreenHeader title={t("settings.title")} onBack={() => navigation.goBack()} />}
    >
      <ScrollColumn>
        <Section title={t("settings.unit.title")} description={t("settings.unit.description")}>
          <SegmentedControl
            label={t("settings.unit.title")}
            options={LENGTH_UNITS.map((value) => ({ value, label: t(`settings.unit.${value}`) }))}
            value={units.lengthUnit}
            onChange={(lengthUnit) => updatePreferences({ lengthUnit })}
          />
        </Section>
        <Section title={t("settings.theme.title")}>
          <SegmentedControl
            label={t("settings.theme.title")}
            options={THEME_MODES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
            value={preferences.themeMode}
            onChange={(themeMode) => updatePreferences({ themeMode })}
          />
        </Section>
        {me?.shop && me.role && (
          <Section title={t("settings.account.title")}>
            <ListRow
              icon="account-outline"
              title={me.name ?? me.username}
              description={joinDetails(me.username, t(`common.roles.${me.role}`))}
            >
              <Button
                isCompact
                variant="tonal"
                label={t("settings.password.change")}
                onPress={() => setDialog("password")}
              />
            </ListRow>
            <ListRow icon="factory" title={me.shop.name} description={serverUrl}>
              <Button
                isCompact
                variant="tonal"
                label={t("settings.account.openSync")}
                onPress={() => navigation.navigate("Sync")}
              />
            </ListRow>
            <Button
              variant="neutral"
              icon="logout"
              label={t("common.signOut")}
              onPress={() => setDialog("signOut")}
            />
          </Section>
        )}
      </ScrollColumn>
      {dialog === "password" && <PasswordDialog onDismiss={() => setDialog(null)} />}
      {dialog === "signOut" && <SignOutDialog onDismiss={() => setDialog(null)} />}
    </Screen>
  );
}
