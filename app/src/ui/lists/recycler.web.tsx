import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactElement, type Ref, type RefObject, use, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { leaveRow } from '../focus/focus.web';

const indexes = new WeakMap<Element, number>();
const unsorted = new Set<Element>();

/** Works outwards from the focused cell, which would lose the focus if it were moved. */
function sortCells(parent: Element): void {
  unsorted.delete(parent);
  const cells = [...parent.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const still = focused < 0 ? Math.floor(cells.length / 2) : focused;
  for (let at = still - 1; at >= 0; at--) {
    if (cells[at]?.nextSibling !== cells[at + 1]) cells[at + 1]?.before(cells[at] as Element);
  }
  for (let at = still + 1; at < cells.length; at++) {
    if (cells[at]?.previousSibling !== cells[at - 1]) cells[at - 1]?.after(cells[at] as Element);
  }
}

function place(cell: Element, index: number): void {
  indexes.set(cell, index);
  const parent = cell.parentElement;
  if (!parent || unsorted.has(parent)) return;
  unsorted.add(parent);
  queueMicrotask(() => sortCells(parent));
}

interface CellProps extends ViewProps {
  index: number;
  ref: RefObject<View & Element>;
}

const KeyAt = createContext<(index: number) => string | undefined>(String);

function Cell({ index, ref, ...props }: CellProps): ReactElement {
  const key = use(KeyAt)(index);
  const shownKey = useRef(key);
  useLayoutEffect(() => {
    place(ref.current, index);
    if (shownKey.current !== key) leaveRow(ref.current);
    shownKey.current = key;
  }, [ref, index, key]);
  return <View ref={ref} {...props} />;
}

/** FlashList reuses its cells in any order, and Tab and screen readers go by their order in the page. */
export function Recycler<Item>(props: FlashListProps<Item> & { ref: Ref<FlashListRef<Item>> }): ReactElement {
  function keyAt(index: number): string | undefined {
    const item = props.data?.[index];
    return item ? props.keyExtractor?.(item, index) : undefined;
  }
  return (
    <KeyAt value={keyAt}>
      <FlashList CellRendererComponent={Cell} {...props} />
    </KeyAt>
  );
}
