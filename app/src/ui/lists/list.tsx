import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { SCROLLER_PROPS } from '../focus/focus';
import { END_CLEARANCE } from '../layout/screen';
import { Recycler } from './recycler';

// FlashList would otherwise follow the top row when a search or a sync puts others before it.
const KEEP_OFFSET = { disabled: true };
// By default it draws and measures a first screen two rows at a time.
const WHOLE_SCREEN = { initialDrawBatchSize: 20 };
const CONTENT = { paddingBottom: END_CLEARANCE };

interface Props<Item> extends FlashListProps<Item> {
  /** The list goes back to its top when this changes, as a search's text does. */
  startsOverOn?: string;
  /** The list goes to the row at this index, such as one that the user has just added. -1 is no row. */
  showsRow?: number;
}

/** Draws only the rows in view, so that a thousand cost no more than thirty. */
export function List<Item>({ startsOverOn, showsRow = -1, ...props }: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (startsOverOn !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [startsOverOn]);
  useEffect(() => {
    if (showsRow >= 0) void list.current?.scrollToIndex({ index: showsRow, viewPosition: 0.5, animated: false });
  }, [showsRow]);
  return (
    <Recycler
      ref={list}
      nestedScrollEnabled
      {...SCROLLER_PROPS}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_OFFSET}
      overrideProps={WHOLE_SCREEN}
      contentContainerStyle={CONTENT}
      {...props}
    />
  );
}
