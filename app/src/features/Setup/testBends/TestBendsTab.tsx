import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { EmptyState } from "../../../common/components/EmptyState";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { formatRecordName } from "../../../common/text/formatRecordName";
import { joinDetails } from "../../../common/text/joinDetails";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useRecords } from "../../../context/useRecords";
import { RecordList } from "../components/RecordList";
import { TabLayout } from "../components/TabLayout";
import { useSetup } from "../hooks/useSetup";
import { groupTestBends, type TestBendGroup } from "./groupTestBends";
import { TestBendDetail } from "./TestBendDetail";

export function TestBendsTab(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { fineLength } = useUnits();
  const { navigation } = useSetup();
  const queries = [
    useRecords("testBends"),
    useRecords("machines"),
    useRecords("materials"),
    useRecords("tools"),
  ] as const;
  const [{ data: testBends }, { data: machines }, { data: materials }, { data: tools }] = queries;
  const groups = useMemo(
    () =>
      testBends && machines && materials && tools
        ? groupTestBends({ testBends, machines, materials, tools })
        : [],
    [testBends, machines, materials, tools],
  );
  const [selectedKey, setSelectedKey] = useState<string>();

  function formatSummary({ machine, punch, die, effective, entries }: TestBendGroup): string {
    return t("setup.testBends.summary", {
      punch: formatRecordName(punch, t),
      die: formatRecordName(die, t),
      machine: formatRecordName(machine, t),
      effectiveCount: effective.length,
      totalCount: entries.length,
    });
  }

  const cards = groups.map((group) => ({
    ...group,
    id: group.key,
    name: joinDetails(
      formatRecordName(group.material, t),
      formatQuantity(group.thicknessMm, fineLength),
    ),
  }));
  const selected =
    cards.find(({ key }) => key === selectedKey) ?? (isWide ? cards.at(0) : undefined);
  const emptyState = (
    <EmptyState
      icon="angle-acute"
      title={t("setup.testBends.empty")}
      message={t("setup.testBends.emptyMessage")}
    >
      <Button
        variant="tonal"
        label={t("setup.testBends.openParts")}
        onPress={() => navigation.popTo("Parts")}
      />
    </EmptyState>
  );

  return (
    <TabLayout
      queries={[...queries]}
      list={
        cards.length > 0 ? (
          <RecordList
            selection={{ records: cards, selected, selectRecord: ({ key }) => setSelectedKey(key) }}
            formatSummary={formatSummary}
          />
        ) : (
          emptyState
        )
      }
      detail={
        selected && {
          title: selected.name,
          content: (
            <TestBendDetail key={selected.key} group={selected} summary={formatSummary(selected)} />
          ),
          onClose: () => setSelectedKey(undefined),
        }
      }
    />
  );
}
