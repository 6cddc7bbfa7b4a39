import type { ReactNode, Ref } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export interface GridScrollerHandle {
  scrollToY: (y: number) => void
}

/** Scrolls both ways. The header stays at the top, and each `Pinned` stays at the left. */
export interface GridScrollerProps {
  ref: Ref<GridScrollerHandle>
  /** For screen readers. */
  label: string
  contentWidth: number
  header: ReactNode
  onScrollX: (x: number) => void
  children: ReactNode
}

export interface PinnedProps {
  role: 'columnheader' | 'rowheader'
  style: StyleProp<ViewStyle>
  children: ReactNode
}
