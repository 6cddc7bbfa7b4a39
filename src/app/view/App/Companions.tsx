import type { ComponentType, ReactElement } from 'react'

import { CrashNotice } from '/app/view/App/CrashNotice'
import { CrashBoundary } from '/ui/CrashBoundary'

/** Mounts what the areas contribute, so that none can hold up or bring down another. */
export const Companions = ({
  of: components
}: {
  of: ComponentType[]
}): ReactElement[] =>
  components.map((Companion, index) => (
    <CrashBoundary
      key={index}
      fallback={(reason, retry) => (
        <CrashNotice reason={reason} onRetry={retry} />
      )}
    >
      <Companion />
    </CrashBoundary>
  ))
