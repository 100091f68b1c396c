// What the server refused, and words that lost to another phone's. Nothing leaves here until the user says so.
import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Body, Screen } from "../../components/Screen";
import { useLostTexts, useRefusedGroups } from "../../hooks/queries/notSaved";
import { LostTextCard } from "./LostTextCard";
import { RefusedCard } from "./RefusedCard";

export function NotSavedView(): ReactElement {
  const groups = useRefusedGroups();
  const lostTexts = useLostTexts();
  return (
    <Screen title={t`Not saved`}>
      {groups?.length || lostTexts.length ? (
        <Body>
          {groups?.map((group) => (
            <RefusedCard key={group.changeIds[0]} group={group} />
          ))}
          {lostTexts.map((found) => (
            <LostTextCard key={found.target.id + found.field} {...found} />
          ))}
        </Body>
      ) : (
        groups && <EmptyState message={t`Nothing has been refused or replaced.`} />
      )}
    </Screen>
  );
}
