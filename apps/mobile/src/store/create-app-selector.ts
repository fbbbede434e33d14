import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** Keeps only the last result. The default cache allocates for every state and keeps every text ever typed. */
export const createAppSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize });
