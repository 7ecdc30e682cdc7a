import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Searchbar } from "react-native-paper";

import { Button } from "../../../common/components/Button";
import { EmptyState } from "../../../common/components/EmptyState";
import { FailureState } from "../../../common/components/FailureState";
import { LoadingState } from "../../../common/components/LoadingState";
import { Screen } from "../../../common/components/Screen";
import { Text } from "../../../common/components/Text";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { RootScreenProps } from "../../../common/routes";
import { MAX_NAME_LENGTH } from "../../../common/text/names";
import { MAX_FONT_SCALE } from "../../../common/theme/metrics";
import { usePalette } from "../../../common/theme/themes";
import { useServices } from "../../../context/ServicesProvider";
import { useErrorText } from "../../../context/useErrorText";
import { usePartCount, usePartList } from "../../../context/usePartList";
import { useSyncState } from "../../../context/useSync";
import { PartList } from "../components/PartList";
import { PartsHeader } from "../components/PartsHeader";
import { PartsNotices } from "../components/PartsNotices";
import { SyncBanner } from "../components/SyncBanner";
import { usePartsStyles } from "../styles/usePartsStyles";

export function PartsScreen({ navigation }: RootScreenProps<"Parts">): ReactNode {
  const { t } = useTranslation();
  const styles = usePartsStyles();
  const palette = usePalette();
  const { isPhone } = useLayout();
  const { generateId } = useServices();
  const describeError = useErrorText();
  const [search, setSearch] = useState("");
  const list = usePartList(search);
  const partCount = usePartCount().data;
  const isLoaded = useSyncState("isLoaded");
  const openPart = useCallback(
    (partId: string) => navigation.navigate("Part", { partId }),
    [navigation],
  );

  function loadNextPage(): void {
    if (list.hasNextPage) void list.fetchNextPage({ cancelRefetch: false });
  }

  function renderContent(): ReactNode {
    if (list.isLoadingError)
      return (
        <FailureState
          title={t("parts.loadFailed")}
          message={describeError(list.error)}
          onRetry={() => void list.refetch()}
        />
      );
    if (list.data?.length)
      return <PartList items={list.data} onEndReached={loadNextPage} onOpen={openPart} />;
    if (!isLoaded) return <LoadingState message={t("parts.firstSync")} />;
    if (partCount === 0) return <EmptyState icon="vector-polyline" title={t("parts.empty")} />;
    if (search.trim() === "") return <LoadingState />;
    return (
      <EmptyState
        icon="magnify"
        title={t("parts.noResults.title", { search: search.trim() })}
        message={t("parts.noResults.message")}
      >
        <Button variant="tonal" label={t("part.allParts")} onPress={() => setSearch("")} />
      </EmptyState>
    );
  }

  const newPartButton = (
    <Button
      icon="plus"
      label={t("parts.newPart")}
      onPress={() => openPart(generateId())}
      style={isPhone && styles.floatingButton}
    />
  );

  return (
    <Screen
      hasPadding={false}
      header={<PartsHeader onNavigate={(route) => navigation.navigate(route)} />}
    >
      <SyncBanner onPress={() => navigation.navigate("Sync")} />
      <View style={styles.toolbar}>
        {!isPhone && (
          <Text role="heading" variant="headlineLarge" style={styles.title}>
            {t("parts.title")}
            <Text variant="titleMedium" color="secondaryText">
              {partCount ? `  ${partCount}` : ""}
            </Text>
          </Text>
        )}
        <Searchbar
          value={search}
          onChangeText={setSearch}
          accessibilityLabel={t("parts.searchPlaceholder")}
          placeholder={t("parts.searchPlaceholder")}
          placeholderTextColor={palette.secondaryText}
          searchAccessibilityLabel={t("parts.search")}
          clearAccessibilityLabel={t("parts.clearSearch")}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.search}
          inputStyle={styles.searchInput}
        />
        {!isPhone && newPartButton}
      </View>
      <PartsNotices navigation={navigation} />
      {renderContent()}
      {isPhone && newPartButton}
    </Screen>
  );
}
