// Fills in the asset form's insurer, number and expiry from a policy that other assets are on.
import { t } from "@lingui/core/macro";
import { policiesIn, policyKeyOf, type Policy } from "@restoration/core/maintenance/policy";
import { useMemo, type ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { Field } from "../../components/form/Field";
import { Select } from "../../components/Select";
import { useAssets } from "../../hooks/queries/assets";
import { dotted } from "../../utils/format";
import { dayText } from "../../utils/inputs";
import type { AssetFormText } from "./assetForm";

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

export function ExistingPolicyField({ assetId = "" }: { assetId?: string }): ReactElement | null {
  const { control, setValue } = useFormContext<AssetFormText>();
  const [insurer, policyNo] = useWatch({ control, name: ["insurer", "policyNo"] });
  const collection = useAssets();
  const policies = useMemo(
    () => policiesIn(collection?.filter(({ id }) => id !== assetId) ?? []),
    [assetId, collection],
  );
  if (!policies.length) return null;

  const fillIn = (policy: Policy): void => {
    setValue("insurer", policy.insurer, AS_IF_TYPED);
    setValue("policyNo", policy.policyNo, AS_IF_TYPED);
    if (policy.insuranceExpiry) setValue("insuranceExpiry", dayText(policy.insuranceExpiry), AS_IF_TYPED);
  };
  const typedKey = policyKeyOf({ id: assetId, insurer, policyNo });
  const label = t`Existing policy`;
  return (
    <Field label={label} hint={t`Fills in its insurer, number and expiry`}>
      <Select
        label={label}
        choices={policies.map((policy) => ({
          value: policy,
          label: dotted(policy.insurer, policy.policyNo),
        }))}
        value={policies.find(({ key }) => key === typedKey)}
        onChange={fillIn}
      />
    </Field>
  );
}
