import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import type { MapInsets } from '/libs/map/types'

import { makeStyles } from './styles'

/** Dims the map around the part that will be saved. */
export const Frame = ({ margins }: { margins: MapInsets }): ReactElement => {
  const styles = useStyles(makeStyles)
  const widths = {
    borderTopWidth: margins.top,
    borderRightWidth: margins.right,
    borderBottomWidth: margins.bottom,
    borderLeftWidth: margins.left
  }
  return (
    <View style={[styles.shade, widths]}>
      <View testID="area-frame" style={styles.frame} />
    </View>
  )
}
