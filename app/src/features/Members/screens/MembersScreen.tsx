import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FailureState } from "../../../common/components/FailureState";
import { LoadingState } from "../../../common/components/LoadingState";
import { Screen } from "../../../common/components/Screen";
import { ScreenHeader } from "../../../common/components/ScreenHeader";
import { ScrollColumn } from "../../../common/components/ScrollColumn";
import { Section } from "../../../common/components/Section";
import type { RootScreenProps } from "../../../common/routes";
import { useErrorText } from "../../../context/useErrorText";
import { getErrorCode } from "../../../services/api/ServiceError";
import { MemberRow } from "../components/MemberRow";
import { RequestRow } from "../components/RequestRow";
import { ShopCodeSection } from "../components/ShopCodeSection";
import { useMembers } from "../hooks/useMembers";

export function MembersScreen({ navigation }: RootScreenProps<"Members">): ReactNode {
  const { t } = useTranslation();
  const describeError = useErrorText();
  const { data, error, refetch } = useMembers();

  function renderContent(): ReactNode {
    if (!data && error) {
      const title =
        getErrorCode(error) === "unreachable" ? t("members.offline") : t("members.loadFailed");
      return (
        <FailureState title={title} message={describeError(error)} onRetry={() => void refetch()} />
      );
    }
    if (!data) return <LoadingState />;
    return (
      <ScrollColumn>
        <Section
          title={t("members.requests.title")}
          description={
            data.requests.length === 0
              ? t("members.requests.empty")
              : t("members.requests.description")
          }
        >
          {data.requests.map((request) => (
            <RequestRow key={request.id} request={request} />
          ))}
        </Section>
        <ShopCodeSection />
        <Section title={t("members.list.title")} description={t("members.list.description")}>
          {data.members.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </Section>
      </ScrollColumn>
    );
  }

  return (
    <Screen
      hasPadding={false}
      header={<ScreenHeader title={t("members.title")} onBack={() => navigation.goBack()} />}
    >
      {renderContent()}
    </Screen>
  );
}
