// A phone's screen reader goes by where rows are drawn, so the list's own cells will do.
export { FlashList as Recycler } from '@shopify/flash-list';
