// A list that draws only what is in view, and syncs when pulled.
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { SPACE } from "../constants/theme";
import { useSyncNow } from "../hooks/useSync";

const PADDING = { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.tiny, paddingBottom: SPACE.huge * 2 };
const CENTRED = { ...PADDING, flexGrow: 1 };
// Left alone, it fills the first screen two rows at a time, with a layout after each.
const FIRST_DRAW = { initialDrawBatchSize: 8 };
const STAYS_AT_TOP = { disabled: true };

export function LongList<T>(props: FlashListProps<T>): ReactElement {
  const syncNow = useSyncNow();
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
  };
  return (
    <FlashList
      contentContainerStyle={PADDING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={STAYS_AT_TOP}
      drawDistance={250}
      overrideProps={FIRST_DRAW}
      onEndReachedThreshold={2}
      refreshing={isRefreshing}
      onRefresh={refresh}
      {...props}
      {...(props.data?.length === 0 && { contentContainerStyle: CENTRED })}
    />
  );
}
