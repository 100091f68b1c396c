// One item at a time, turned by a swipe or by its buttons.
import { t } from "@lingui/core/macro";
import { useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import type { CarouselRef } from "react-native-reanimated-carousel";
import { Row } from "./Box";
import { IconButton } from "./Button";
import { useGestureKit } from "./useGestureKit";

interface Props<T> {
  items: T[];
  index: number;
  onShow: (item: T) => void;
  renderItem: (item: T) => ReactElement;
  /** Stands between the two buttons. */
  children: ReactNode;
}

export function Pager<T extends { id: string }>({
  items,
  index,
  onShow,
  renderItem,
  children,
}: Props<T>): ReactElement {
  const kit = useGestureKit();
  const carousel = useRef<CarouselRef>(null);
  const order = items.map(({ id }) => id).join();
  // New data would stop a turn halfway, so the carousel is given only the ids, which an edit does not change.
  const ids = useMemo(() => order.split(","), [order]);
  const showAt = (progress: number): void => {
    const item = items[Math.round(progress)];
    if (item) onShow(item);
  };
  return (
    <>
      <View style={{ flex: 1 }}>
        {kit && (
          <kit.GestureHandlerRootView style={{ flex: 1 }}>
            <kit.Carousel
              key={order}
              ref={carousel}
              data={ids}
              defaultIndex={index}
              loop={false}
              renderWindowSize={3}
              style={{ flex: 1 }}
              keyExtractor={(id) => id}
              // Not on the snap, which comes long after the next one fills the screen.
              onProgressChange={showAt}
              renderItem={({ index: place }) => (
                <View style={{ flex: 1 }}>{items[place] && renderItem(items[place])}</View>
              )}
            />
          </kit.GestureHandlerRootView>
        )}
      </View>
      <Row gap="small">
        <IconButton
          label={t`Previous`}
          icon="chevron-back"
          disabled={!kit || index === 0}
          onPress={() => carousel.current?.prev()}
        />
        {children}
        <IconButton
          label={t`Next`}
          icon="chevron-forward"
          disabled={!kit || index === items.length - 1}
          onPress={() => carousel.current?.next()}
        />
      </Row>
    </>
  );
}
