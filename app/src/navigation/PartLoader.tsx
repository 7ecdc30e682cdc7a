import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";

import { FailureState } from "../common/components/FailureState";
import { LoadingState } from "../common/components/LoadingState";
import { Screen } from "../common/components/Screen";
import { ScreenHeader } from "../common/components/ScreenHeader";
import type { RootScreenProps } from "../common/routes";
import { OpenPartProvider } from "../context/part/OpenPartProvider";
import type { DraftContent } from "../context/part/partContent";
import { useErrorText } from "../context/useErrorText";
import { usePart, useRecords, useSequences } from "../context/useRecords";
import { PartNavigator } from "./PartNavigator";

/** Reads a part and the shop's setup from the cache, then opens the part's steps. */
export function PartLoader({ route, navigation }: RootScreenProps<"Part">): ReactNode {
  const { partId } = route.params;
  const { t } = useTranslation();
  const describeError = useErrorText();
  const part = usePart<DraftContent>(partId);
  const sequences = useSequences(partId);
  const materials = useRecords("materials");
  const machines = useRecords("machines");
  const tools = useRecords("tools");
  const testBends = useRecords("testBends");

  if (
    part.data &&
    sequences.data &&
    materials.data &&
    machines.data &&
    tools.data &&
    testBends.data
  ) {
    return (
      <OpenPartProvider
        key={partId}
        partId={partId}
        stored={part.data}
        storedSequences={sequences.data}
        materials={materials.data}
        machines={machines.data}
        tools={tools.data}
        testBends={testBends.data}
      >
        <Portal.Host>
          <PartNavigator navigation={navigation} />
        </Portal.Host>
      </OpenPartProvider>
    );
  }

  const failedQueries = [part, sequences, materials, machines, tools, testBends].filter(
    (query) => query.isError,
  );
  return (
    <Screen header={<ScreenHeader title="" onBack={() => navigation.goBack()} />}>
      {failedQueries.length === 0 ? (
        <LoadingState />
      ) : (
        <FailureState
          title={t("part.loadFailed")}
          message={describeError(failedQueries[0].error)}
          onRetry={() => failedQueries.forEach((query) => void query.refetch())}
        />
      )}
    </Screen>
  );
}
