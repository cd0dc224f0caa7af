import {LegendList, type LegendListRef} from '@legendapp/list/react-native';
import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {Platform, StyleSheet, View, useWindowDimensions} from 'react-native';
import {shallowEqual} from 'react-redux';
import {space} from '../../theme';

interface ScrollOptions {
  animated?: boolean;
  /** Where the item ends up: 0 at the top, 0.5 in the middle, 1 at the end. */
  viewPosition?: number;
  viewOffset?: number;
}

export interface ListHandle {
  scrollToKey(key: string, options?: ScrollOptions): void;
  /** Jumps to the item unless it is wholly in sight. */
  reveal(key: string): void;
  scrollToTop(): void;
}

interface ListProps<T> {
  items: readonly T[];
  keyOf(item: T): string;
  /**
   * A row is drawn again when its item's own fields change, and every row is
   * when this function does. So put what differs by row into the item.
   */
  renderItem(item: T): ReactNode;
  /** Tells apart items of unlike height, such as headings and rows. */
  typeOf?(item: T): string;
  /** First guesses, which decide how many rows the first frame draws. */
  rowHeight?: number;
  headerHeight?: number;
  gap?: number;
  /** The room on either side of the rows, the header and the footer. */
  inset?: number;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  /** Items that stay drawn out of sight, such as the one with the focus. */
  keepDrawn?: string[];
  /** The item at the top when the list is first drawn. */
  startAt?: string;
  /** As tall as its rows, up to the room that there is. For sheets. */
  fit?: boolean;
  /** Reuses rows for other items, which is quicker. They must keep no state. */
  recycle?: boolean;
  onHeaderHeight?(height: number): void;
  onEndReached?(): void;
  onScroll?(offset: number): void;
  ref?: Ref<ListHandle>;
}

/** About two rows past each edge. Every further one slows each jump and start. */
const DRAWN_BEYOND = 140;

/** Browsers have no such setting, and would take it for an HTML attribute. */
const TAPS_PASS_KEYBOARD =
  Platform.OS === 'web' ? {} : {keyboardShouldPersistTaps: 'handled' as const};

/**
 * A list that draws only what is in or near sight. It scrolls by itself, so
 * give its `Screen` or `Sheet` `scrolls={false}`.
 */
export function List<T>({
  items,
  keyOf,
  renderItem,
  typeOf,
  rowHeight = 64,
  headerHeight,
  gap = 0,
  inset = space.md,
  header,
  footer,
  empty,
  keepDrawn,
  startAt,
  fit,
  recycle = false,
  onHeaderHeight,
  onEndReached,
  onScroll,
  ref,
}: ListProps<T>) {
  const list = useRef<LegendListRef>(null);
  const {width, height} = useWindowDimensions();
  useImperativeHandle(ref, () => ({
    scrollToKey: (key, options) => list.current?.scrollToKey({key, ...options}),
    reveal(key) {
      const state = list.current?.getState();
      const index = state?.indexByKey(key) ?? -1;
      if (state && (index <= state.start || index >= state.end)) {
        list.current?.scrollToKey({key, animated: false, viewPosition: 0.5});
      }
    },
    scrollToTop: () => list.current?.scrollToOffset({offset: 0}),
  }));
  const sides = {paddingLeft: inset, paddingRight: inset};
  // The room is inside each row, since a browser clips shadows at the row's edge.
  const row = {...sides, paddingVertical: gap / 2};
  const start =
    startAt === undefined ? -1 : items.findIndex(at => keyOf(at) === startAt);

  return (
    <LegendList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({item}) => <View style={row}>{renderItem(item)}</View>}
      extraData={renderItem}
      itemsAreEqual={shallowEqual}
      getItemType={typeOf}
      recycleItems={recycle}
      showImmediately
      drawDistance={DRAWN_BEYOND}
      estimatedHeaderSize={headerHeight}
      estimatedItemSize={rowHeight + gap}
      estimatedListSize={{width, height}}
      initialScrollIndex={start > 0 ? start : undefined}
      alwaysRender={keepDrawn && {keys: keepDrawn}}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty && <View style={sides}>{empty}</View>}
      ListHeaderComponentStyle={sides}
      ListFooterComponentStyle={sides}
      onMetricsChange={({headerSize}) => {
        // A hidden screen measures 0 in a browser.
        if (headerSize > 0) {
          onHeaderHeight?.(headerSize);
        }
      }}
      onEndReached={onEndReached}
      onScroll={
        onScroll && (event => onScroll(event.nativeEvent.contentOffset.y))
      }
      {...TAPS_PASS_KEYBOARD}
      style={fit ? styles.fit : styles.fill}
      contentContainerStyle={{
        paddingBottom: fit ? space.sm : space.xl,
      }}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, minHeight: 0},
  fit: {flexGrow: 0, flexShrink: 1, minHeight: 0},
});
