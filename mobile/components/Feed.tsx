// A chat-like list, oldest first, that opens at its newest item and follows new ones.
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { SPACE } from "../constants/theme";
import { EmptyState } from "./EmptyState";

const PADDING = { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.small };
const FROM_BOTTOM = { startRenderingFromBottom: true };

interface Props<T> extends Pick<FlashListProps<T>, "renderItem" | "getItemType"> {
  items: T[];
  emptyMessage: string;
  /** The item that it opens at, in place of the newest. With this, even null, it does not follow new ones. */
  startId?: string | null;
}

export function Feed<T extends { id: string }>({
  items,
  emptyMessage,
  startId,
  ...props
}: Props<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  const newest = startId === undefined && items.at(-1)?.id;
  const seen = useRef(newest);
  useEffect(() => {
    if (seen.current !== newest) void list.current?.scrollToEnd();
    seen.current = newest;
  }, [newest]);

  const [startIndex] = useState(() => items.findIndex(({ id }) => id === startId));

  if (!items.length) return <EmptyState message={emptyMessage} />;
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      initialScrollIndex={startIndex < 0 ? undefined : startIndex}
      contentContainerStyle={PADDING}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_BOTTOM}
      {...props}
    />
  );
}
