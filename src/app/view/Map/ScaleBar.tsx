import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import { useSettings } from '/app/view/data'
import { metresPerPoint } from '/geo/camera'
import { formatLength } from '/geo/measure'
import { roundLength } from '/geo/measure/scaleBar'
import { t } from '/locales/translate'
import { Text } from '/ui/Text'

import { useViewport } from './stage'
import { makeStyles } from './styles'

const LONGEST = 110

export const ScaleBar = (): ReactElement | null => {
  const styles = useStyles(makeStyles)
  const { units } = useSettings()
  const viewport = useViewport({ live: true })
  if (!viewport) return null

  const resolution = metresPerPoint(viewport.camera)
  const metres = roundLength(LONGEST * resolution, units)
  const length = formatLength(metres, units)
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { length })}
      style={styles.scale}
    >
      <Text variant="caption">{length}</Text>
      <View style={[styles.scaleLine, { width: metres / resolution }]} />
    </View>
  )
}
