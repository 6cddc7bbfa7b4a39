import { Fragment, type ReactElement, useMemo, useState } from 'react'
import { View } from 'react-native'

import { updateProject } from '/app/domain/projects/services'
import { useStyles, useTheme } from '/app/theme'
import { lazyView } from '/app/view/routes/lazyView'
import { useIs3d } from '/app/view/Scene/useIs3d'
import { MapView } from '/libs/map'
import type { MapViewProps } from '/libs/map/types'
import { useSignal } from '/ui/signal'
import { toastError } from '/ui/Toast'

import { useOpenProject, useStage } from './stage/contexts'
import { SLOTS } from './stage/createStage'
import { makeStyles } from './styles'
import { useFeatureTap } from './useFeatureTap'

const Scene = lazyView<'Scene', MapViewProps>(
  () => import('/app/view/Scene'),
  'Scene'
)

const Overlays = (): ReactElement => {
  const styles = useStyles(makeStyles)
  return (
    <View style={styles.overlay}>
      {Object.entries(useSignal(useStage().overlays)).map(([id, node]) => (
        <Fragment key={id}>{node}</Fragment>
      ))}
    </View>
  )
}

const Surface = ({ is3d }: { is3d: boolean }): ReactElement => {
  const stage = useStage()
  const { project } = useOpenProject()
  const { scheme } = useTheme()
  const [initialCamera] = useState(() => {
    const camera = stage.settled.get()?.camera
    if (!camera) return project.camera
    return is3d ? camera : { ...camera, pitch: 0 }
  })
  const findFeatures = useFeatureTap()
  const contributions = useSignal(stage.sources)
  const sources = useMemo(
    () =>
      SLOTS.flatMap(slot =>
        Object.values(contributions)
          .flatMap(contribution =>
            contribution.slot === slot ? contribution.sources : []
          )
          .sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
      ),
    [contributions]
  )

  const Canvas = is3d ? Scene : MapView

  return (
    <Canvas
      ref={stage.mapRef}
      initialCamera={initialCamera}
      // The world stays under a basemap of tiles, for where those have not been saved.
      basemap={project.basemap === 'none' ? 'none' : 'world'}
      scheme={scheme}
      sources={sources}
      onPress={press =>
        (Object.values(stage.pressHandlers.get()).at(-1) ?? findFeatures)(press)
      }
      onMove={(viewport, byUser) => stage.moving.set({ viewport, byUser })}
      onIdle={() => stage.idle.set(stage.idle.get() + 1)}
      onSettle={viewport => {
        const isFirst = stage.settled.get() === null
        stage.moving.set({ viewport, byUser: false })
        stage.settled.set(viewport)
        // A project always opens in 2D.
        const camera = { ...viewport.camera, ...(is3d && { pitch: 0 }) }
        if (!isFirst && !stage.presentation.get())
          updateProject(project.id, { camera }).catch(toastError)
      }}
    />
  )
}

export const MapCanvas = (): ReactElement => {
  const is3d = useIs3d()
  return (
    <>
      <Surface key={String(is3d)} is3d={is3d} />
      <Overlays />
    </>
  )
}
