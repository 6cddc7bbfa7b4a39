import { createContext } from 'react'

/** What a sheet or bar learns from, and tells, the view that it lies over. */
export interface Dock {
  /** The height that a fully open sheet may take. */
  height: number
  onCover: (cover: { left: number; bottom: number }) => void
  onClose?: () => void
  /** Set when another sheet lies under this one. */
  onBack?: () => void
}

export const DockContext = createContext<Dock>({
  height: 0,
  onCover: () => undefined
})
