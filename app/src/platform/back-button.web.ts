/** A browser's Back belongs to its history. */
export const onBackButton =
  (_goBack: () => void): (() => void) =>
  () =>
    undefined;
