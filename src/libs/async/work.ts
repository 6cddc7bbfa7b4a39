export interface WorkOptions {
  signal?: AbortSignal
  onProgress?: (fraction: number) => void
}

/** The options for one part of a piece of work, which fills its progress from `start` to `end`. */
export const partOf = (
  { signal, onProgress }: WorkOptions,
  start: number,
  end: number
): WorkOptions => ({
  signal,
  onProgress: fraction => onProgress?.(start + fraction * (end - start))
})
