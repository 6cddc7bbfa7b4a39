import { useStage } from '/app/view/Map/stage/contexts'

/** Gives a way to open what was made in 3D once the map is in 3D, and anything else at once. */
export const useOpenIn3d = (): ((is3d: boolean, open: () => void) => void) => {
  const { wants3d, settled, panels } = useStage()
  return (is3d, open) => {
    if (!is3d || wants3d.get()) return open()
    const asking = panels.entries.get()
    const stop = settled.subscribe(() => {
      stop()
      if (panels.entries.get() === asking) open()
    })
    wants3d.set(true)
  }
}
