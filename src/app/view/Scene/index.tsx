import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import type { MapViewProps } from '/libs/map/types'
import { SceneView } from '/libs/scene'
import { t } from '/locales/translate'
import { Progress } from '/ui/Progress'

import { makeStyles } from './styles'
import { useScene } from './useScene'

/** Takes the flat map's place, with the same sources and listeners. */
export const Scene = (props: MapViewProps): ReactElement => {
  const styles = useStyles(makeStyles)
  return (
    <SceneView
      {...useScene(props)}
      label={t('scene.toggle.to3d')}
      placeholder={
        <View style={styles.starting}>
          <Progress label={t('scene.starting')} />
        </View>
      }
    />
  )
}
