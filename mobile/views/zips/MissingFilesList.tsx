// The body of a screen that makes a zip, followed by the files that could not be put into it.
import { plural } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { Banner } from "../../components/Banner";
import { Column } from "../../components/Box";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { SPACE } from "../../constants/theme";
import type { MissingFile } from "../../data/zips/writeZip";
import { failureWords } from "../../utils/failureWords";

export const MissingFilesList = ({
  missing = [],
  children,
}: {
  missing?: MissingFile[];
  children: ReactNode;
}): ReactElement => (
  <GroupedList
    groups={[{ items: missing.map((file) => ({ id: file.path, ...file })) }]}
    renderRow={({ path, error }) => <ListRow label={path} detail={failureWords(error)} />}
    ListHeaderComponent={
      <Column gap="gutter" style={{ paddingVertical: SPACE.medium }}>
        {children}
        {missing.length > 0 && (
          <Banner
            tone="warning"
            icon="warning"
            message={plural(missing.length, {
              one: "The zip was made, but # file could not be included:",
              other: "The zip was made, but # files could not be included:",
            })}
          />
        )}
      </Column>
    }
  />
);
