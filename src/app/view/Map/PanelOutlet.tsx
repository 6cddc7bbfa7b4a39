import {
  type ComponentType,
  type ReactElement,
  useLayoutEffect,
  useMemo
} from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { space } from '/app/theme'
import { CrashNotice } from '/app/view/App/CrashNotice'
import { routes } from '/app/view/routes'
import { t } from '/locales/translate'
import { CrashBoundary } from '/ui/CrashBoundary'
import { Sheet } from '/ui/Sheet'
import { type Dock, DockContext } from '/ui/Sheet/dock'
import { useSignal } from '/ui/signal'

import { useStage } from './stage/contexts'

const TITLE_BAR_HEIGHT = 56
const TOOLBAR_HEIGHT = 72

const crashSheet = (reason: string, retry: () => void): ReactElement => (
  <Sheet title={t('common.crashTitle')}>
    <CrashNotice reason={reason} onRetry={retry} />
  </Sheet>
)

export const PanelOutlet = (): ReactElement | null => {
  const { panels, insets, isFootCovered, size } = useStage()
  const entries = useSignal(panels.entries)
  const { height } = useSignal(size)
  const safe = useSafeAreaInsets()
  const top = entries.at(-1)
  const stacked = entries.length > 1

  const dock = useMemo<Dock>(
    () => ({
      height: height - safe.top - space.s,
      onClose: () => panels.leave(panels.closeAll),
      onBack: stacked ? () => panels.leave(panels.close) : undefined,
      onCover: ({ left, bottom }) => {
        isFootCovered.set(bottom > 0)
        insets.set({
          top: safe.top + TITLE_BAR_HEIGHT,
          right: safe.right,
          left: left || safe.left,
          bottom: bottom || safe.bottom + TOOLBAR_HEIGHT
        })
      }
    }),
    [height, safe, panels, insets, isFootCovered, stacked]
  )
  useLayoutEffect(() => {
    if (!top) dock.onCover({ left: 0, bottom: 0 })
  }, [top, dock])

  const Panel =
    top && (routes.panels[top.name] as ComponentType<object> | undefined)
  if (!Panel) return null
  return (
    <DockContext key={top.key} value={dock}>
      <CrashBoundary fallback={crashSheet}>
        <Panel {...top.props} />
      </CrashBoundary>
    </DockContext>
  )
}
