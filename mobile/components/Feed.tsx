// A chat-like list, oldest first, that opens at its newest item and follows new ones.
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { SPACE } from "../constants/theme";
import { EmptyState } from "./EmptyState";

const PADDING = { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.small };
const FROM_BOTTOM = { startRenderingFromBottom: true };

/** An item to bring into view: to the top at 0, or the middle at 0.5. Each new object does so once. */
export interface FeedTarget {
  id: string;
  viewPosition: number;
}

interface Props<T> extends Pick<FlashListProps<T>, "renderItem" | "getItemType"> {
  items: T[];
  emptyMessage: string;
  /** With this, even null, the feed moves only when it is told to. */
  target?: FeedTarget | null;
}

export function Feed<T extends { id: string }>({
  items,
  emptyMessage,
  target,
  ...props
}: Props<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  const [isLoaded, setLoaded] = useState(false);
  const newest = target === undefined && items.at(-1)?.id;
  const seen = useRef(newest);
  useEffect(() => {
    if (seen.current !== newest) void list.current?.scrollToEnd();
    seen.current = newest;
  }, [newest]);

  const reached = useRef<FeedTarget>(null);
  useEffect(() => {
    const index = items.findIndex(({ id }) => id === target?.id);
    if (!target || !isLoaded || target === reached.current || index < 0) return;
    reached.current = target;
    void list.current?.scrollToIndex({ index, viewPosition: target.viewPosition });
  }, [items, target, isLoaded]);

  if (!items.length) return <EmptyState message={emptyMessage} />;
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      onLoad={() => setLoaded(true)}
      contentContainerStyle={PADDING}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_BOTTOM}
      {...props}
    />
  );
}
