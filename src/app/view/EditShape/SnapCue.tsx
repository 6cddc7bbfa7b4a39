import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Placement } from '/app/domain/editing/services/snapper'
import { useStyles } from '/app/theme'
import type { ScreenView } from '/geo/geometry/screenView'
import { t } from '/locales/translate'

import { centredOn, makeStyles } from './styles'

interface SnapCueProps {
  snap: NonNullable<Placement['snap']>
  view: ScreenView
}

/** A square on a vertex and a diamond on an edge, as desktop GIS has taught. */
export const SnapCue = ({ snap, view }: SnapCueProps): ReactElement => {
  const styles = useStyles(makeStyles)
  return (
    <View
      accessible
      role="img"
      aria-label={t(`editing.snappedTo.${snap.to}`, { layer: snap.layerName })}
      style={[styles.mark, centredOn(view.toScreen(snap.lonLat))]}
    >
      <View style={[styles.snapCue, snap.to === 'edge' && styles.diamond]} />
    </View>
  )
}
