import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { Placement } from '/app/domain/editing/services/snapper'
import { useStyles, useTheme } from '/app/theme'
import { useSettings } from '/app/view/data'
import { distanceAndBearing, formatLength } from '/geo/measure'
import type { Position } from '/geo/types'
import { t } from '/locales/translate'
import { Text } from '/ui/Text'

import { Crosshair } from './Crosshair'
import { SnapCue } from './SnapCue'
import { centredOn, makeStyles } from './styles'
import { tether } from './svgPaths'
import { useScreenView } from './useScreenView'

/** Places are in WGS 84. */
export interface MarksProps {
  hasCrosshair: boolean
  /** The vertex from which the next edge would run to the crosshair. */
  aimsFrom: Position | null
  snap: Placement['snap']
  problemAt: Position | null
}

/** What follows the map on each frame and takes no touches. */
export const Marks = ({
  hasCrosshair,
  aimsFrom,
  snap,
  problemAt
}: MarksProps): ReactElement | null => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const { units } = useSettings()
  const view = useScreenView({ live: true })
  if (!view) return null

  const centre = [view.width / 2, view.height / 2]
  const next = aimsFrom && distanceAndBearing(aimsFrom, view.toLonLat(centre))

  return (
    <View style={styles.marks}>
      {aimsFrom && (
        <Svg aria-hidden width={view.width} height={view.height}>
          <Path
            d={tether(centre, view.toScreen(aimsFrom))}
            stroke={colors.primary}
            strokeWidth={2}
            strokeDasharray="7 5"
          />
        </Svg>
      )}
      {next && (
        <View style={styles.centring}>
          <Text variant="label" style={styles.nextEdge}>
            {formatLength(next.distanceM, units)} ·{' '}
            {Math.round(next.bearing) % 360}°
          </Text>
        </View>
      )}
      {hasCrosshair && <Crosshair />}
      {snap && <SnapCue snap={snap} view={view} />}
      {problemAt && (
        <View
          accessible
          role="img"
          aria-label={t('editing.problemHere')}
          style={[styles.mark, centredOn(view.toScreen(problemAt))]}
        >
          <View style={styles.problem} />
        </View>
      )}
    </View>
  )
}
