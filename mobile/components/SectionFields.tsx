import { Fragment, type ReactElement, type ReactNode } from "react";
import { inSection, type FieldSections } from "../utils/fieldSections";

interface Props<Section> {
  table: FieldSections<Section, ReactNode>;
  section: NoInfer<Section>;
}

export const SectionFields = <Section,>({ table, section }: Props<Section>): ReactElement[] =>
  inSection(table, section).map((field, index) => <Fragment key={index}>{field}</Fragment>);
