import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { deleteAccountRequest } from "@restoration/core/accounts/contract";
import type { ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { PasswordField } from "../../components/form/AccountFields";
import { FormScreen } from "../../components/form/Form";
import { withFieldRefusals } from "../../components/form/refusals";
import { Text } from "../../components/Text";
import { deleteAccount, useUser } from "../../data/session";
import { showToast } from "../../hooks/prompts";
import { useDraft } from "../../hooks/useDraft";

export function DeleteAccountView(): ReactElement {
  const navigation = useNavigation();
  const { email } = useUser();
  const draft = useDraft(deleteAccountRequest, { password: "" });
  const onSave = async ({ password }: { password: string }): Promise<() => void> => {
    await deleteAccount(password);
    showToast(t`Your account has been deleted.`);
    // The session decides which screen comes next.
    return () => undefined;
  };
  return (
    <FormScreen
      title={t`Delete account`}
      draft={draft}
      onSave={withFieldRefusals(draft, onSave)}
      saveLabel={t`Delete everything`}
      isDestructive
    >
      <Text>{t`This deletes ${email} with every asset, project, photo and paper, and your time, notes and photos in other people's projects. It cannot be undone.`}</Text>
      <Button
        label={t`Export everything first`}
        icon="share-outline"
        onPress={() => navigation.navigate("Export")}
      />
      <Banner
        tone="warning"
        icon="card"
        message={t`This does not cancel a subscription. Cancel it in the App Store or Google Play, or you will still be charged.`}
      />
      <PasswordField label={t`Password`} isNew={false} submits={false} />
    </FormScreen>
  );
}
