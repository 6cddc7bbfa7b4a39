interface Releasable {
  /** Newer than some WebViews, where the collector frees the memory later. */
  transfer?: (length: number) => ArrayBuffer
}

/**
 * Frees an array's whole buffer now. The readers make so few objects that the collector seldom
 * runs, and a hundred megabytes of spent buffers would wait for it.
 */
export const release = ({ buffer }: ArrayBufferView): void =>
  void (buffer as Releasable).transfer?.(0)
