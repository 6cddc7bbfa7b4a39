import { useDeferredValue } from 'react'

/** More than a screen holds. */
const FIRST = 24

/** For a list that may be very long: its start at once, and the rest in a render that gives way to touches. */
export const useFirstThenAll = <Item>(items: Item[]): Item[] =>
  useDeferredValue(true, items.length <= FIRST) ? items : items.slice(0, FIRST)
