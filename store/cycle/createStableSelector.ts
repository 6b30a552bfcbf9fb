import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/** Like `createSelector`, but a result that shallowly equals the previous one keeps its identity. */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

function areItemsShallowEqual(items: unknown[], otherItems: unknown[]): boolean {
  return (
    items.length === otherItems.length &&
    items.every((item, index) => shallowEqual(item, otherItems[index]))
  );
}

/** Like `createStableSelector`, for a list whose items are rebuilt on each computation. */
export const createStableListSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: areItemsShallowEqual },
});
