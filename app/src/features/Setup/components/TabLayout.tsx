import { usePreventRemove } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FailureState } from "../../../common/components/FailureState";
import { LoadingState } from "../../../common/components/LoadingState";
import { Screen } from "../../../common/components/Screen";
import { ScreenHeader } from "../../../common/components/ScreenHeader";
import { Keypad } from "../../../common/fields/Keypad";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { createStylesHook } from "../../../common/theme/createStylesHook";
import { useErrorText } from "../../../context/useErrorText";
import { useSetup } from "../hooks/useSetup";
import { SetupHeader } from "./SetupHeader";
import { TabBar } from "./TabBar";

export const NARROW_DETAIL_WIDTH = 436;

type Props = {
  queries: UseQueryResult[];
  actions?: ReactNode;
  /** The records, or the empty state. */
  list: ReactNode;
  /** The open record: beside the list on a wide screen, in its place on any other. */
  detail?: { title: string; content: ReactNode; onClose: () => void };
  /** Gives the width to the list instead of the detail. */
  isListWide?: boolean;
};

export function TabLayout({
  queries,
  actions,
  list,
  detail,
  isListWide = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const describeError = useErrorText();
  const { isWide, isSideBySide } = useLayout();
  const { navigation, tab, hasUnsavedChanges, confirmDiscard } = useSetup();
  const fullScreenDetail = isWide ? undefined : detail;
  const failedQuery = queries.find((query) => query.isLoadingError);

  usePreventRemove(hasUnsavedChanges || fullScreenDetail !== undefined, ({ data }) => {
    confirmDiscard(fullScreenDetail?.onClose ?? ((): void => navigation.dispatch(data.action)));
  });

  function renderList(): ReactNode {
    if (!failedQuery) return queries.some((query) => query.isPending) ? <LoadingState /> : list;
    return (
      <FailureState
        title={t("setup.loadFailed")}
        message={describeError(failedQuery.error)}
        onRetry={() => void failedQuery.refetch()}
      />
    );
  }

  const header = fullScreenDetail ? (
    <ScreenHeader
      title={fullScreenDetail.title}
      subtitle={t(`setup.${tab}.title`)}
      onBack={() => confirmDiscard(fullScreenDetail.onClose)}
    />
  ) : (
    <SetupHeader>{actions}</SetupHeader>
  );

  // The list is hidden, not unmounted, so that it keeps its scroll position behind the detail.
  return (
    <Screen header={header} style={styles.columns}>
      <View
        style={[
          styles.column,
          detail && !isListWide && styles.narrowList,
          fullScreenDetail && styles.hidden,
        ]}
      >
        {!isSideBySide && <TabBar />}
        {renderList()}
        {isWide && <Keypad style={styles.keypad} />}
      </View>
      {detail && (
        <View style={[styles.column, isWide && isListWide && styles.narrowDetail]}>
          {detail.content}
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  columns: { flexDirection: "row", gap: gutter },
  column: { flex: 1, gap: 12 },
  narrowList: { maxWidth: 372 },
  narrowDetail: { maxWidth: NARROW_DETAIL_WIDTH },
  hidden: { display: "none" },
  keypad: { width: "100%", maxWidth: 560, alignSelf: "flex-end" },
}));
