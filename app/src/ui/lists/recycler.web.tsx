import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  type ReactElement,
  type Ref,
  type RefObject,
  use,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { leaveRow } from '../focus/focus.web';

/** FlashList draws twice this far beyond the edge, which in a long list would be most of opening or searching it. */
const DRAWN_AHEAD = { atFirst: 75, scrolling: 500 };

const indexes = new WeakMap<Element, number>();
const untidy = new Set<Element>();

/** Works outwards from the focused cell, which would lose the focus if it were moved. */
function sortCells(parent: Element): void {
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

/** After a row goes, FlashList may keep its cell as a second copy of the next row. */
function hideCopies(parent: Element): void {
  const seen = new Set<number | undefined>();
  for (const cell of parent.children as HTMLCollectionOf<HTMLElement>) {
    const isCopy = seen.has(indexes.get(cell));
    seen.add(indexes.get(cell));
    cell.inert = isCopy;
    cell.style.visibility = isCopy ? 'hidden' : '';
  }
}

function tidySoon(parent: Element | null): void {
  if (!parent || untidy.has(parent)) return;
  untidy.add(parent);
  queueMicrotask(() => {
    untidy.delete(parent);
    sortCells(parent);
    hideCopies(parent);
  });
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
    const parent = ref.current.parentElement;
    indexes.set(ref.current, index);
    tidySoon(parent);
    if (shownKey.current !== key) leaveRow(ref.current);
    shownKey.current = key;
    return () => tidySoon(parent);
  }, [ref, index, key]);
  return <View ref={ref} {...props} />;
}

/** FlashList reuses its cells in any order, and Tab and screen readers go by their order in the page. */
export function Recycler<Item>(props: FlashListProps<Item> & { ref: Ref<FlashListRef<Item>> }): ReactElement {
  const [hasScrolled, setScrolled] = useState(false);
  function keyAt(index: number): string | undefined {
    const item = props.data?.[index];
    return item ? props.keyExtractor?.(item, index) : undefined;
  }
  return (
    <KeyAt value={keyAt}>
      <FlashList
        CellRendererComponent={Cell}
        drawDistance={hasScrolled ? DRAWN_AHEAD.scrolling : DRAWN_AHEAD.atFirst}
        {...props}
        onScroll={(event) => {
          setScrolled(true);
          props.onScroll?.(event);
        }}
      />
    </KeyAt>
  );
}
