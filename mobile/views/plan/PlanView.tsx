import { plural, t } from "@lingui/core/macro";
import { localDay } from "@restoration/core/dates/day";
import { trialDaysLeft } from "@restoration/core/plans/entitlement";
import { assetsToArchive, type Period, type Subscription } from "@restoration/core/plans/plan";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Card, Rows } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { LegalLinks } from "../../components/LegalLinks";
import { ListRow } from "../../components/ListRow";
import { Pills } from "../../components/Pills";
import { Body, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { showToast } from "../../hooks/prompts";
import { useActiveAssetCount } from "../../hooks/queries/collection";
import { useBilling } from "../../hooks/useBilling";
import { useSubscription } from "../../hooks/useSubscription";
import { useServerTime } from "../../hooks/useSync";
import type { BillingService, PlanOffer, PurchaseOutcome } from "../../services/billing/billingService";
import { dotted, formatDay } from "../../utils/format";
import { planName, usageWords } from "../../utils/planWords";
import { OfferRow } from "./OfferRow";

const outcomeWords = (outcome: PurchaseOutcome): string =>
  ({
    purchased: t`Your plan has changed.`,
    deferred: t`Your plan changes at its next renewal. Until then it stays as it is.`,
    cancelled: t`The purchase was canceled. Nothing has changed.`,
    failed: t`The purchase failed. Nothing has changed.`,
    pending: t`The purchase is waiting for approval. Your plan changes once it is paid.`,
  })[outcome];

function statusWords({ status, period, trialEndsAt, renewsAt }: Subscription, now: number): string {
  const daysLeft = trialDaysLeft(trialEndsAt, now);
  const date = renewsAt && formatDay(localDay(renewsAt));
  if (status === "expired") return t`Your subscription has expired.`;
  if (status === "grace") return t`A payment has failed. Your plan stays while the store tries again.`;
  return dotted(
    { month: t`Monthly`, year: t`Yearly`, none: t`Every plan has every feature.` }[period],
    status === "trial" && daysLeft
      ? plural(daysLeft, { one: "# day of trial left", other: "# days of trial left" })
      : date && t`Paid until ${date}`,
  );
}

function Offers({
  billing,
  subscription,
}: {
  billing: BillingService;
  subscription: Subscription;
}): ReactElement {
  const [period, setPeriod] = useState<Period>(subscription.period === "year" ? "year" : "month");
  const offers = useQuery({
    // The first purchase uses up the trial.
    queryKey: ["offers", subscription.trialEndsAt],
    queryFn: () => billing.listPlans(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const buy = async ({ plan }: PlanOffer): Promise<void> =>
    showToast(outcomeWords(await billing.purchase(plan, period)));
  const restore = async (): Promise<void> =>
    showToast(
      (await billing.restore()) ? t`Your purchase is restored.` : t`There is no purchase to restore.`,
    );
  const periods: { value: Period; label: string }[] = [
    { value: "month", label: t`Monthly` },
    { value: "year", label: t`Yearly` },
  ];
  return (
    <>
      <Pills label={t`Billing period`} choices={periods} value={period} onChange={setPeriod} />
      {(offers.isError || offers.data?.length === 0) && (
        <Banner tone="warning" message={t`The store cannot be reached. Your plan stays as it is.`}>
          <Button label={t`Try again`} tone="link" onPress={() => offers.refetch()} />
        </Banner>
      )}
      <Rows>
        {offers.data
          ?.filter((offer) => offer.period === period)
          .map((offer) => (
            <OfferRow
              key={offer.plan}
              offer={offer}
              isCurrent={offer.plan === subscription.plan && period === subscription.period}
              onChoose={() => buy(offer)}
            />
          ))}
      </Rows>
      <Text variant="meta">{t`A plan renews automatically at its price until you cancel it in the store.`}</Text>
      <Rows>
        <ListRow label={t`Restore purchases`} icon="refresh" mark={null} onPress={restore} />
        <ListRow label={t`Manage subscription`} icon="card" onPress={() => billing.openManage()} />
      </Rows>
    </>
  );
}

export function PlanView(): ReactElement {
  const subscription = useSubscription();
  // The server holds the trial, so its clock counts the days.
  const serverNow = useServerTime();
  const billing = useBilling();
  const count = useActiveAssetCount();
  const toArchive = assetsToArchive(subscription.assetLimit, count ?? 0);
  return (
    <Screen title={t`Plan`}>
      <Body>
        <Card pad="gutter" gap="tiny">
          <Row wraps style={{ justifyContent: "space-between" }}>
            <Text variant="heading">{planName(subscription.plan)}</Text>
            {count !== undefined && <Chip label={usageWords(count, subscription.assetLimit)} tone="active" />}
          </Row>
          <Text variant="meta">{statusWords(subscription, serverNow)}</Text>
        </Card>
        {toArchive > 0 && (
          <Banner
            tone="warning"
            message={plural(toArchive, {
              one: "To add an asset, choose a larger plan or archive one, which stops its reminders. All that you keep stays editable and goes on reminding.",
              other:
                "To add an asset, choose a larger plan or archive #, which stops their reminders. All that you keep stays editable and goes on reminding.",
            })}
          />
        )}
        {subscription.simulated && (
          <Banner icon="flask" message={t`Purchases on this server are simulated. Nothing is charged.`} />
        )}
        {billing ? (
          <Offers billing={billing} subscription={subscription} />
        ) : (
          <Banner message={t`Plans are bought and managed in the phone app.`} />
        )}
        <LegalLinks />
      </Body>
    </Screen>
  );
}
