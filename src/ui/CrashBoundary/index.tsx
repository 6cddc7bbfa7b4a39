import { Component, type ReactNode } from 'react'

import { errorText } from '/locales/translate'

interface CrashBoundaryProps {
  fallback: (reason: string, retry: () => void) => ReactNode
  children: ReactNode
}

/** Keeps a crash inside one view. React offers this to classes alone. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  { reason: string | null }
> {
  override state = { reason: null }

  static getDerivedStateFromError = (error: unknown): { reason: string } => ({
    reason: errorText(error)
  })

  override render(): ReactNode {
    const { reason } = this.state
    return reason === null
      ? this.props.children
      : this.props.fallback(reason, () => this.setState({ reason: null }))
  }
}
