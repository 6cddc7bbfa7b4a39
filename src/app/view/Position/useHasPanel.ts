import { useStage } from '/app/view/Map/stage/contexts'
import { useSignal } from '/ui/signal'

export const useHasPanel = (): boolean =>
  useSignal(useStage().panels.entries).length > 0
