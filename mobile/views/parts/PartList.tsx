// A project's parts, by vendor.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { receivedParts } from "@restoration/core/projects/budget";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { partKind, type Part, type PartStatus } from "@restoration/core/projects/purchases";
import { groupBy } from "@restoration/core/records/groupBy";
import { edit } from "@restoration/core/records/ops";
import { compareText, fold } from "@restoration/core/text/fold";
import { useMemo, type ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { SectionTitle } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { Text } from "../../components/Text";
import { SPACE } from "../../constants/theme";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { usePermissions } from "../../hooks/usePermissions";
import { dotted } from "../../utils/format";
import { partStatusLabel } from "../../utils/projectWords";
import { type ProjectNames } from "../projects/useProjectNames";

interface Props {
  details: ProjectDetails;
  names: ProjectNames;
}

const STATUS_TONES = { needed: "plain", ordered: "active", received: "good" } as const;

function PartRow({ details, names, part, status }: Props & { part: Part; status: PartStatus }): ReactElement {
  const navigation = useNavigation();
  const commit = useCommit();
  const isEditable = usePermissions(details).canEdit(part);
  const ids = { projectId: details.project.id, partId: part.id };
  const component = details.components.find(({ id }) => id === part.componentId);
  return (
    <Column role="group" aria-label={part.name}>
      <ListRow
        label={part.name}
        detail={dotted(component?.name, `${part.qty} × ${names.moneyOf(part.estUnitPrice)}`)}
        mark={null}
        onPress={isEditable ? () => navigation.navigate("PartEdit", ids) : undefined}
      >
        <Row>
          <Chip label={partStatusLabel(status)} tone={STATUS_TONES[status]} />
        </Row>
      </ListRow>
      {isEditable && status !== "received" && (
        <Row gap="hair" wraps style={{ justifyContent: "flex-end", marginTop: -SPACE.small }}>
          {status === "needed" && (
            <Button
              label={t`Mark ordered`}
              tone="link"
              onPress={() => commit(() => edit(partKind, part, { status: "ordered" }))}
            />
          )}
          <Button label={t`Receive`} tone="link" onPress={() => navigation.navigate("InvoiceEdit", ids)} />
        </Row>
      )}
    </Column>
  );
}

export function PartList({ details, names }: Props): ReactElement {
  const { vendors } = useAccountRecords();
  const received = useMemo(() => receivedParts(details), [details]);
  const groups = useMemo(
    () =>
      [...groupBy(details.parts, ({ vendorId }) => vendorId)]
        .map(([vendorId, items]) => {
          const title = names.vendorOf(vendorId);
          const contact = vendors.find(({ id }) => id === vendorId)?.contactNote;
          const heading = (
            <Column>
              <SectionTitle>{title}</SectionTitle>
              {!!contact && (
                <Text variant="small" selectable style={{ paddingHorizontal: SPACE.tiny }}>
                  {contact}
                </Text>
              )}
            </Column>
          );
          return { title, heading, items };
        })
        .sort((a, b) => compareText(fold(a.title), fold(b.title))),
    [details.parts, names, vendors],
  );
  return (
    <GroupedList
      groups={groups}
      renderRow={(part) => (
        <PartRow
          details={details}
          names={names}
          part={part}
          status={received.has(part.id) ? "received" : part.status}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          message={t`No parts yet. Each part's price counts as committed until its invoice arrives.`}
        />
      }
    />
  );
}
