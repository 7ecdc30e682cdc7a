import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Notice } from "../../../common/components/Notice";
import { FormTextField } from "../../../common/fields/FormTextField";
import type { RootScreenProps } from "../../../common/routes";
import { useServices } from "../../../context/ServicesProvider";
import { useFormSubmission } from "../../../context/useFormSubmission";
import { AuthLayout } from "../components/AuthLayout";
import { UsernameField } from "../components/UsernameField";
import { createPasswordResetSchema } from "../schemas";
import { useAuthStyles } from "../styles/useAuthStyles";

export function ResetPasswordScreen({
  navigation,
  route,
}: RootScreenProps<"ResetPassword">): ReactNode {
  const { t } = useTranslation();
  const styles = useAuthStyles();
  const { session } = useServices();
  const form = useForm({
    defaultValues: { username: route.params?.username ?? "", resetCode: "", newPassword: "" },
    resolver: zodResolver(createPasswordResetSchema(t)),
  });
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, session.resetPassword, {
    invalid_reset_code: "resetCode",
  });

  return (
    <AuthLayout title={t("auth.reset.title")} description={t("auth.reset.description")}>
      <UsernameField
        control={form.control}
        name="username"
        onSubmitEditing={() => form.setFocus("resetCode")}
      />
      <FormTextField
        control={form.control}
        name="resetCode"
        label={t("auth.reset.code")}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormTextField
        isPassword
        control={form.control}
        name="newPassword"
        label={t("auth.newPassword")}
        helperText={t("auth.passwordHelp")}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        <Button label={t("auth.reset.submit")} isPending={isPending} onPress={submitForm} />
        <Button
          isCompact
          variant="text"
          label={t("auth.backToSignIn")}
          onPress={() => navigation.goBack()}
        />
      </View>
    </AuthLayout>
  );
}
