import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

type EqualityCheck = (value: unknown, otherValue: unknown) => boolean;

function areListsEqual(
  items: unknown[],
  otherItems: unknown[],
  areItemsEqual: EqualityCheck,
): boolean {
  return (
    items.length === otherItems.length &&
    items.every((item, index) => areItemsEqual(item, otherItems[index]))
  );
}

/** `shallowEqual` accepts arrays too, but allocates a string key for every index. */
function areShallowEqual(value: unknown, otherValue: unknown): boolean {
  return Array.isArray(value) && Array.isArray(otherValue)
    ? areListsEqual(value, otherValue, Object.is)
    : shallowEqual(value, otherValue);
}

/** Like `createSelector`, but a result that shallowly equals the previous one keeps its identity. */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: areShallowEqual },
});

/** Like `createStableSelector`, for a list whose items are rebuilt on each computation. */
export const createStableListSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: {
    resultEqualityCheck: (items: unknown[], otherItems: unknown[]) =>
      areListsEqual(items, otherItems, areShallowEqual),
  },
});
