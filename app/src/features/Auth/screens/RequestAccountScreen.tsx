import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Notice } from "../../../common/components/Notice";
import { SwitchRow } from "../../../common/components/SwitchRow";
import { FormTextField } from "../../../common/fields/FormTextField";
import type { RootScreenProps } from "../../../common/routes";
import { useServices } from "../../../context/ServicesProvider";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useFormSubmission } from "../../../context/useFormSubmission";
import { useSession } from "../../../context/useSession";
import { AuthLayout } from "../components/AuthLayout";
import { UsernameField } from "../components/UsernameField";
import { createAccountRequestSchema, type AccountRequestValues } from "../schemas";
import { useAuthStyles } from "../styles/useAuthStyles";

export function RequestAccountScreen({ navigation }: RootScreenProps<"RequestAccount">): ReactNode {
  const { t } = useTranslation();
  const styles = useAuthStyles();
  const { session } = useServices();
  const { status, me } = useSession();
  const showError = useErrorSnackbar();
  const isSignedIn = status !== "signedOut";
  const { name = "", shopName = "", shopCode = "", isNewShop = false } = me?.accessRequest ?? {};
  const form = useForm({
    defaultValues: { name, shopName, shopCode, isNewShop, username: "", password: "" },
    resolver: zodResolver(createAccountRequestSchema(t, isSignedIn)),
  });
  const { control } = form;
  const isNewShopChecked = useWatch({ control, name: "isNewShop" });

  async function sendRequest({
    username,
    password,
    ...values
  }: AccountRequestValues): Promise<void> {
    const input = { ...values, shopCode: values.isNewShop ? undefined : values.shopCode };
    await session.requestAccess(input, isSignedIn ? undefined : { username, password });
    // A change of status replaces this screen by itself.
    if (session.store.getState().status === status) navigation.goBack();
  }

  const { submitForm, isPending, errorMessage } = useFormSubmission(form, sendRequest, {
    unknown_shop_code: "shopCode",
    username_taken: "username",
  });

  return (
    <AuthLayout title={t("auth.request.title")} description={t("auth.request.description")}>
      <FormTextField
        control={control}
        name="name"
        label={t("auth.request.name")}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus(isSignedIn ? "shopName" : "username")}
      />
      {!isSignedIn && (
        <>
          <UsernameField
            control={control}
            name="username"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <FormTextField
            isPassword
            control={control}
            name="password"
            label={t("auth.password")}
            helperText={t("auth.passwordHelp")}
            autoComplete="new-password"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus("shopName")}
          />
        </>
      )}
      <View>
        <FormTextField
          control={control}
          name="shopName"
          label={t("auth.request.shopName")}
          autoCapitalize="words"
        />
        <SwitchRow
          label={t("auth.request.isNewShop")}
          value={isNewShopChecked}
          onChange={(value) => form.setValue("isNewShop", value)}
        />
      </View>
      {!isNewShopChecked && (
        <FormTextField
          control={control}
          name="shopCode"
          label={t("auth.request.shopCode")}
          helperText={t("auth.request.shopCodeHelp")}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      )}
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        <Button label={t("auth.request.submit")} isPending={isPending} onPress={submitForm} />
        {status === "unregistered" ? (
          <Button
            isCompact
            variant="text"
            label={t("common.signOut")}
            onPress={() => void session.signOut().catch(showError)}
          />
        ) : (
          <Button
            isCompact
            variant="text"
            label={isSignedIn ? t("common.cancel") : t("auth.backToSignIn")}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
    </AuthLayout>
  );
}
