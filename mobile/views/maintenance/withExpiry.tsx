// Gives a form the expiry in its route, as it was when the form was opened.
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Renewal } from "@restoration/core/logbook/entry";
import { findExpiry, type Expiry } from "@restoration/core/maintenance/expiry";
import type { ComponentType, ReactElement } from "react";
import { Gone, withAssetDetails } from "../../components/withDetails";

type Params = { renewal: Renewal; certificateId?: string };

export function withExpiry(
  Form: ComponentType<{ expiry: Expiry }>,
): ComponentType<Params & { assetId: string }> {
  function ExpiryScreen({ details, ...params }: Params & { details: AssetDetails }): ReactElement {
    const expiry = findExpiry(details, params);
    return expiry ? <Form expiry={expiry} /> : <Gone />;
  }
  return withAssetDetails(ExpiryScreen, { frozen: true });
}
