import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Notice } from "../../../common/components/Notice";
import { FormTextField } from "../../../common/fields/FormTextField";
import type { RootScreenProps } from "../../../common/routes";
import { useServices } from "../../../context/ServicesProvider";
import { useFormSubmission } from "../../../context/useFormSubmission";
import { useSession } from "../../../context/useSession";
import { AuthLayout } from "../components/AuthLayout";
import { ServerDialog } from "../components/ServerDialog";
import { UsernameField } from "../components/UsernameField";
import { createCredentialsSchema } from "../schemas";
import { useAuthStyles } from "../styles/useAuthStyles";

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation();
  const styles = useAuthStyles();
  const { session } = useServices();
  const { serverUrl, signOutReason, lastUsername = "" } = useSession();
  const [isEditingServer, setIsEditingServer] = useState(serverUrl === "");
  const form = useForm({
    defaultValues: { username: lastUsername, password: "" },
    resolver: zodResolver(createCredentialsSchema(t)),
  });
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, session.signIn);
  const serverLabel =
    serverUrl === ""
      ? t("auth.server.missing")
      : t("auth.server.change", { address: serverUrl.replace(/^https:\/\//, "") });

  return (
    <AuthLayout
      title={t("auth.signIn.title")}
      footer={
        <Button
          isCompact
          variant="neutralText"
          icon="server-network"
          label={serverLabel}
          onPress={() => setIsEditingServer(true)}
        />
      }
    >
      {signOutReason === "expired" && <Notice tone="info" message={t("auth.signIn.expired")} />}
      <UsernameField
        control={form.control}
        name="username"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        isPassword
        control={form.control}
        name="password"
        label={t("auth.password")}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        <Button label={t("auth.signIn.title")} isPending={isPending} onPress={submitForm} />
        <Button
          isCompact
          variant="text"
          label={t("auth.request.title")}
          onPress={() => navigation.navigate("RequestAccount")}
        />
        <Button
          isCompact
          variant="text"
          label={t("auth.signIn.forgotPassword")}
          onPress={() =>
            navigation.navigate("ResetPassword", { username: form.getValues("username") })
          }
        />
      </View>
      {isEditingServer && <ServerDialog onDismiss={() => setIsEditingServer(false)} />}
    </AuthLayout>
  );
}
