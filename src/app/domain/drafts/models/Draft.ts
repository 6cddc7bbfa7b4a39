export interface Draft {
  id: string
  layerId: string
  /** Chosen by whoever stores it, who also validates `content`. */
  kind: string
  /** Any JSON. Null when damaged. */
  content: unknown
  isDamaged: boolean
  updatedAt: string
}
