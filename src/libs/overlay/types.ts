import type { ReactNode } from 'react'

/** Covers the whole window for as long as it is mounted. A later one covers an earlier one. */
export interface OverlayProps {
  /** For screen readers. */
  label: string
  /** Makes it a dialog: centred above the keyboard, on this colour, where a tap closes it. */
  backdropColor?: string
  onClose: () => void
  children: ReactNode
}
