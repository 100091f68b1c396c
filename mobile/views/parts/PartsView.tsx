// The tab that switches between parts, invoices and vendors.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { partKind, vendorKind } from "@restoration/core/projects/purchases";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { Pills } from "../../components/Pills";
import { Footer } from "../../components/Screen";
import { withProjectDetails } from "../../components/withDetails";
import { usePermissions } from "../../hooks/usePermissions";
import { ProjectScreen } from "../projects/ProjectScreen";
import { useProjectNames } from "../projects/useProjectNames";
import { InvoiceList } from "./InvoiceList";
import { PartList } from "./PartList";
import { VendorList } from "./VendorList";

function Parts({ details }: { details: ProjectDetails }): ReactElement {
  const navigation = useNavigation();
  const names = useProjectNames(details);
  const { canCreate } = usePermissions(details);
  const projectId = details.project.id;
  const lists = [
    {
      label: t`Parts`,
      List: PartList,
      add: t`Add a part`,
      onAdd: () => navigation.navigate("PartEdit", { projectId }),
    },
    {
      label: t`Invoices`,
      List: InvoiceList,
      add: t`Add an invoice`,
      onAdd: () => navigation.navigate("InvoiceEdit", { projectId }),
    },
    {
      label: t`Vendors`,
      List: VendorList,
      add: t`Add a vendor`,
      onAdd: () => navigation.navigate("VendorEdit"),
    },
  ].filter(({ List }) => canCreate(vendorKind) || List !== VendorList);
  const [index, setIndex] = useState(0);
  const shown = lists[index];
  return (
    <ProjectScreen details={details}>
      <Pills
        scrolls
        label={t`Show`}
        choices={lists.map(({ label }, value) => ({ label, value }))}
        value={index}
        onChange={setIndex}
      />
      {shown && <shown.List details={details} names={names} />}
      {shown && canCreate(partKind) && (
        <Footer>
          <Button label={shown.add} icon="add" onPress={shown.onAdd} />
        </Footer>
      )}
    </ProjectScreen>
  );
}

export const PartsView = withProjectDetails(Parts);
