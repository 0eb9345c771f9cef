import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { END_CLEARANCE } from '../layout/screen';

// FlashList would otherwise follow the top row when a search or a sync puts others before it.
const KEEP_OFFSET = { disabled: true };
const CONTENT = { paddingBottom: END_CLEARANCE };

interface Props<Item> extends FlashListProps<Item> {
  /** The list goes back to its top when this changes, as a search's text does. */
  startsOverOn?: string;
  /** The list goes to its end when this changes, as it does for a row that the user has just added there. */
  showsEndOn?: string;
}

/** Draws only the rows in view, so that a thousand cost no more than thirty. */
export function List<Item>({ startsOverOn, showsEndOn, ...props }: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (startsOverOn !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [startsOverOn]);
  useEffect(() => {
    if (showsEndOn !== undefined) list.current?.scrollToEnd({ animated: false });
  }, [showsEndOn]);
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_OFFSET}
      contentContainerStyle={CONTENT}
      {...props}
    />
  );
}
