import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import type { PlanOffer } from "../../services/billing/billingService";
import { dotted } from "../../utils/format";
import { allowanceWords, planName } from "../../utils/planWords";

interface Props {
  offer: PlanOffer;
  isCurrent: boolean;
  onChoose: () => unknown;
}

/** The stores require that the price, with its period, stands out more than the trial. */
export function OfferRow({
  offer: { plan, period, price, hasTrial },
  isCurrent,
  onChoose,
}: Props): ReactElement {
  const name = planName(plan);
  return (
    <Row pad="gutter">
      <Column fills gap="hair">
        <Text>{name}</Text>
        {!!price && (
          <Text variant="title">{period === "month" ? t`${price} a month` : t`${price} a year`}</Text>
        )}
        <Text variant="small">{dotted(allowanceWords(plan), hasTrial && t`first 14 days free`)}</Text>
      </Column>
      {isCurrent ? (
        <Chip label={t`Current`} tone="good" />
      ) : (
        <Button label={t`Choose`} aria-label={t`Choose ${name}`} onPress={onChoose} />
      )}
    </Row>
  );
}
