// Who a dossier or a pack is for, and what goes into it.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import {
  albumPhotosIn,
  PRIVATE_SECTIONS,
  READERS,
  SECTIONS,
  type Reader,
  type Section,
} from "@restoration/core/handover/disclosure";
import { papersOf } from "@restoration/core/papers/paper";
import type { StoredRecord } from "@restoration/core/records/record";
import { useMemo, useState, type ReactElement } from "react";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { Rows, Section as TitledSection } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { ListRow } from "../../components/ListRow";
import { Pills } from "../../components/Pills";
import { Footer } from "../../components/Screen";
import { ModalDialog } from "../../components/ModalDialog";
import { Text } from "../../components/Text";
import { SPACE } from "../../constants/theme";
import { dotted } from "../../utils/format";
import { PhotoChooser } from "./PhotoChooser";
import { readerLabel, sectionWords } from "./disclosureWords";
import type { DisclosureChoice } from "./useDisclosure";

const isPrivate = (section: Section): boolean => PRIVATE_SECTIONS.some((each) => each === section);

function SectionRows({ sections, choice }: { sections: Section[]; choice: DisclosureChoice }): ReactElement {
  const chosen = choice.disclosure.sections;
  const toggle = (section: Section, isOn: boolean): void =>
    choice.change({ sections: isOn ? [...chosen, section] : chosen.filter((each) => each !== section) });
  return (
    <Rows>
      {sections.map((section) => (
        <CheckRow
          key={section}
          {...sectionWords(section)}
          isChecked={chosen.includes(section)}
          onChange={(isOn) => toggle(section, isOn)}
        />
      ))}
    </Rows>
  );
}

/** What is left out that the owner might expect to see. */
function leftOutWords(
  records: StoredRecord[],
  disclosed: StoredRecord[],
  sections: readonly Section[],
): string {
  const count = (kind: string, among: StoredRecord[]): number =>
    among.filter((each) => each.kind === kind).length;
  const facts = sections.includes("facts") ? count("fact", records) - count("fact", disclosed) : 0;
  const papers = sections.includes("papers") ? papersOf(records).length - papersOf(disclosed).length : 0;
  const parts = [
    !sections.includes("prices") && t`figures that may be prices`,
    !sections.includes("logbookNotes") &&
      records.some(({ kind, fields }) => kind === "entry" && fields.note) &&
      t`logbook notes`,
    facts > 0 && plural(facts, { one: "# private fact", other: "# private facts" }),
    papers > 0 && plural(papers, { one: "# private paper", other: "# private papers" }),
  ];
  const list = parts.filter(Boolean).join(", ");
  return list && t`Left out: ${list}.`;
}

export function DossierChoices({
  assetId,
  choice,
  readers = READERS,
}: {
  assetId: string;
  choice: DisclosureChoice;
  readers?: readonly Reader[];
}): ReactElement {
  const navigation = useNavigation();
  const [open, setOpen] = useState<"contents" | "photos" | null>(null);
  const { records, disclosed, reader, disclosure } = choice;
  // A project that is left out takes its photos with it.
  const photos = useMemo(() => {
    const goingIds = new Set([null, ...disclosed.map(({ id }) => id)]);
    return albumPhotosIn(records).filter(({ record }) => goingIds.has(record.projectId));
  }, [records, disclosed]);
  const leftOut = useMemo(
    () => leftOutWords(records, disclosed, disclosure.sections),
    [records, disclosed, disclosure],
  );
  const chosenPhotos = albumPhotosIn(disclosed);
  const [chosenCount, photoCount] = [chosenPhotos.length, photos.length];
  const alsoShown = disclosure.sections.filter(isPrivate).map((section) => sectionWords(section).label);
  const close = (): void => setOpen(null);
  const choosePapers = (): void => {
    close();
    navigation.navigate("Papers", { assetId });
  };
  const done = (
    <Footer>
      <Button label={t`Done`} tone="confirm" isTall onPress={close} />
    </Footer>
  );
  return (
    <Column gap="tiny" style={{ paddingBottom: SPACE.small }}>
      <Pills
        scrolls
        label={t`Who it is for`}
        choices={readers.map((value) => ({ value, label: readerLabel(value) }))}
        value={reader}
        onChange={choice.chooseReader}
      />
      <Column gap="tiny" style={{ paddingHorizontal: SPACE.gutter }}>
        <Rows>
          <ListRow label={t`Contents`} detail={dotted(...alsoShown)} onPress={() => setOpen("contents")} />
          {photoCount > 0 && (
            <ListRow
              label={t`Photos`}
              value={t`${chosenCount} of ${photoCount}`}
              onPress={() => setOpen("photos")}
            />
          )}
        </Rows>
        <Text variant="small">{leftOut}</Text>
      </Column>
      {open === "contents" && (
        <ModalDialog title={t`Contents`} onClose={close} footer={done}>
          <SectionRows choice={choice} sections={SECTIONS.filter((section) => !isPrivate(section))} />
          <TitledSection title={t`Usually private`}>
            <SectionRows choice={choice} sections={[...PRIVATE_SECTIONS]} />
          </TitledSection>
          <Button label={t`Choose which papers are private`} tone="link" onPress={choosePapers} />
        </ModalDialog>
      )}
      {open === "photos" && (
        <ModalDialog title={t`Photos`} onClose={close} footer={done}>
          <PhotoChooser
            photos={photos}
            chosenIds={chosenPhotos.map(({ id }) => id)}
            onChange={(photoIds) => choice.change({ photoIds })}
          />
        </ModalDialog>
      )}
    </Column>
  );
}
