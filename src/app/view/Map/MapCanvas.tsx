import { Fragment, type ReactElement, useMemo, useState } from 'react'
import { View } from 'react-native'

import { updateProject } from '/app/domain/projects/services'
import { useStyles, useTheme } from '/app/theme'
import { MapView } from '/libs/map'
import { useSignal } from '/ui/signal'
import { toastError } from '/ui/Toast'

import { useOpenProject, useStage } from './stage/contexts'
import { SLOTS } from './stage/createStage'
import { makeStyles } from './styles'
import { useFeatureTap } from './useFeatureTap'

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

export const MapCanvas = (): ReactElement => {
  const stage = useStage()
  const { project } = useOpenProject()
  const { scheme } = useTheme()
  const [initialCamera] = useState(project.camera)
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

  return (
    <>
      <MapView
        ref={stage.mapRef}
        initialCamera={initialCamera}
        // The world stays under a basemap of tiles, for where those have not been saved.
        basemap={project.basemap === 'none' ? 'none' : 'world'}
        scheme={scheme}
        sources={sources}
        onPress={press =>
          (Object.values(stage.pressHandlers.get()).at(-1) ?? findFeatures)(
            press
          )
        }
        onMove={(viewport, byUser) => stage.moving.set({ viewport, byUser })}
        onIdle={() => stage.idle.set(stage.idle.get() + 1)}
        onSettle={viewport => {
          const isFirst = stage.settled.get() === null
          stage.moving.set({ viewport, byUser: false })
          stage.settled.set(viewport)
          if (!isFirst && !stage.presentation.get())
            updateProject(project.id, { camera: viewport.camera }).catch(
              toastError
            )
        }}
      />
      <Overlays />
    </>
  )
}
