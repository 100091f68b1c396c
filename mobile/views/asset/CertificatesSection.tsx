import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Certificate } from "@restoration/core/assets/certificate";
import { certificateExpiryOf, papersFor } from "@restoration/core/maintenance/expiry";
import type { Paper } from "@restoration/core/papers/paper";
import type { ReactElement } from "react";
import { Rows, Section } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { fieldLabels } from "../../utils/fieldWords";
import { PaperRow } from "../papers/PaperRow";
import { CopyRow, ExpiryRow, InviteRow } from "./InfoRows";

interface Props {
  details: AssetDetails;
  papers: Paper[];
}

function CertificateCard({
  details,
  papers,
  certificate,
}: Props & { certificate: Certificate }): ReactElement {
  const navigation = useNavigation();
  const { asset } = details;
  const expiry = certificateExpiryOf(asset, certificate);
  return (
    <Rows>
      <ListRow
        label={expiry.name}
        detail={expiry.issuer}
        icon="ribbon"
        onPress={() =>
          navigation.navigate("CertificateEdit", { assetId: asset.id, certificateId: certificate.id })
        }
      />
      {!!expiry.number && <CopyRow label={fieldLabels().number} value={expiry.number} />}
      {!!expiry.date && <ExpiryRow expiry={expiry} />}
      {papersFor(expiry, papers).map((paper) => (
        <PaperRow key={paper.id} paper={paper} />
      ))}
    </Rows>
  );
}

export function CertificatesSection({ details, papers }: Props): ReactElement {
  const navigation = useNavigation();
  const { asset, certificates } = details;
  return (
    <Section title={t`Certificates`}>
      {certificates.map((certificate) => (
        <CertificateCard key={certificate.id} details={details} papers={papers} certificate={certificate} />
      ))}
      <Rows>
        <InviteRow
          label={t`Add a certificate`}
          detail={certificates.length ? undefined : t`An inspection, a tax, a license: anything that expires`}
          onPress={() => navigation.navigate("CertificateEdit", { assetId: asset.id })}
        />
      </Rows>
    </Section>
  );
}
