// What was deleted on any of the user's phones, and can still come back.
import { plural, t } from "@lingui/core/macro";
import { attachmentKind, isPhoto } from "@restoration/core/attachments/attachment";
import { localDay } from "@restoration/core/dates/day";
import { itemsOf } from "@restoration/core/records/kind";
import { canPurge } from "@restoration/core/sync/access";
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import { DAYS_KEPT, daysLeft } from "@restoration/core/sync/deletion";
import { timeOf } from "@restoration/core/sync/stamp";
import type { ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Column, Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { LongList } from "../../components/LongList";
import { Photo } from "../../components/Photo";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { Tile } from "../../components/Tile";
import { SPACE } from "../../constants/theme";
import type { DeletedItem } from "../../data/queries/deleted";
import { useUser } from "../../data/session";
import { showToast } from "../../hooks/prompts";
import {
  useRecentlyDeleted,
  useContents,
  useDeletedWithWork,
  useRestore,
  usePurge,
} from "../../hooks/useRecentlyDeleted";
import { useServerTime } from "../../hooks/useSync";
import { dotted, formatDay } from "../../utils/format";
import { countWords, kindLabel, recordTitle } from "../../utils/recordWords";

const THUMBNAIL = { width: 64, height: 64 };

function DeletedCard({ item, tookWork }: { item: DeletedItem; tookWork: boolean }): ReactElement {
  const { record, scope, places } = item;
  const now = useServerTime();
  const restoreRecord = useRestore();
  const purge = usePurge();
  const contents = countWords(useContents(record));
  const photo = itemsOf(attachmentKind, [record]).find(isPhoto);
  const date = formatDay(localDay(timeOf(record.deletion.stamp)));
  const left = plural(daysLeft(record.deletion, now), {
    0: "goes today",
    one: "# day left",
    other: "# days left",
  });
  const mayPurge = canPurge(
    { userId: useUser().id, contributesTo: scope === ACCOUNT_SCOPE ? null : scope },
    record,
  );

  const restore = async (): Promise<void> => {
    const { isArchived } = await restoreRecord(record);
    showToast(isArchived ? t`Restored to the archive, because your plan has no room for it.` : t`Restored.`);
  };

  return (
    <Card
      pad="gutter"
      gap="medium"
      role="group"
      aria-label={recordTitle(record) || kindLabel(record)}
      style={{ marginBottom: SPACE.medium }}
    >
      <Row align="flex-start">
        <Column fills gap="hair">
          <Text variant="strong" numberOfLines={3}>
            {recordTitle(record) || kindLabel(record)}
          </Text>
          <Text variant="meta">{dotted(kindLabel(record), ...places, contents && t`with ${contents}`)}</Text>
          <Text variant="small">{dotted(t`Deleted ${date}`, left)}</Text>
        </Column>
        {photo && (
          <Tile style={THUMBNAIL}>
            <Photo file={photo} size="thumbnail" />
          </Tile>
        )}
      </Row>
      {tookWork && (
        <Banner
          tone="warning"
          icon="warning"
          message={t`It was deleted on another phone, which had not seen your latest work on it.`}
        />
      )}
      <Row gap="small" wraps>
        <Button label={t`Restore`} tone="confirm" onPress={restore} />
        {mayPurge && <Button label={t`Delete now`} tone="danger" onPress={() => purge(item)} />}
      </Row>
    </Card>
  );
}

export function RecentlyDeletedView(): ReactElement {
  const items = useRecentlyDeleted();
  const withWork = useDeletedWithWork();
  const isSomeUnlisted = !!items && withWork.some((id) => !items.some(({ record }) => record.id === id));

  return (
    <Screen title={t`Recently deleted`}>
      <LongList
        data={items}
        extraData={withWork}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => (
          <DeletedCard key={item.record.id} item={item} tookWork={withWork.includes(item.record.id)} />
        )}
        ListHeaderComponent={
          <Column gap="medium" style={{ paddingVertical: SPACE.medium }}>
            {!!items?.length && (
              <Text variant="meta">{t`Each is kept for ${DAYS_KEPT} days, and comes back with all that it held.`}</Text>
            )}
            {isSomeUnlisted && (
              <Banner
                message={t`Some of your work went with something that was deleted elsewhere. Whoever owns that can restore it.`}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          items && <EmptyState message={t`Nothing is here. What you delete is kept for ${DAYS_KEPT} days.`} />
        }
      />
    </Screen>
  );
}
