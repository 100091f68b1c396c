// A chat-like list, oldest first, that opens at its newest item and follows new ones.
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { SPACE } from "../constants/theme";
import { EmptyState } from "./EmptyState";

const PADDING = { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.small };
const FROM_BOTTOM = { startRenderingFromBottom: true };

interface Props<T> {
  items: T[];
  renderItem: ListRenderItem<T>;
  emptyMessage: string;
}

export function Feed<T extends { id: string }>({ items, renderItem, emptyMessage }: Props<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  const newest = items.at(-1)?.id;
  const seen = useRef(newest);
  useEffect(() => {
    if (seen.current !== newest) void list.current?.scrollToEnd();
    seen.current = newest;
  }, [newest]);
  if (!items.length) return <EmptyState message={emptyMessage} />;
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      contentContainerStyle={PADDING}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_BOTTOM}
    />
  );
}
