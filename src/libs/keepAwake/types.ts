export interface KeepAwake {
  /** The screen stays on until every hold is released. Gives the release, so it fits `useEffect`. */
  hold: () => () => void
}
