import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { invoiceTotal } from "@restoration/core/projects/budget";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { type ReactElement } from "react";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { dotted, formatDay } from "../../utils/format";
import { type ProjectNames } from "../projects/useProjectNames";

export function InvoiceList({
  details,
  names,
}: {
  details: ProjectDetails;
  names: ProjectNames;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <GroupedList
      groups={[{ items: details.invoices }]}
      renderRow={(invoice) => (
        <ListRow
          label={dotted(names.vendorOf(invoice.vendorId), invoice.number)}
          detail={dotted(
            formatDay(invoice.date),
            plural(invoice.lines.length, { one: "# line", other: "# lines" }),
          )}
          value={names.moneyOf(invoiceTotal(invoice))}
          onPress={() =>
            navigation.navigate("InvoiceEdit", { projectId: details.project.id, invoiceId: invoice.id })
          }
        />
      )}
      ListEmptyComponent={<EmptyState message={t`No invoices yet. Tap Receive on a part when it arrives.`} />}
    />
  );
}
