import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";

/** Stands in a row where its button for marking done would, while a job asks only for a reading. */
export function AddReadingButton({ assetId }: { assetId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={t`Add reading`}
      style={{ maxWidth: "40%" }}
      onPress={() => navigation.navigate("Meter", { assetId })}
    />
  );
}
