import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { useStyles, useTheme } from '/app/theme'
import { t } from '/locales/translate'

import { makeStyles } from './styles'

const ARMS = 'M24 3v15M24 30v15M3 24h15M30 24h15M24 24h0'

/** For `useMapOverlay`. It marks the camera's position, which is the centre of the whole map. */
export const Crosshair = (): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  return (
    <View style={styles.centring}>
      <View accessible role="img" aria-label={t('editing.crosshair')}>
        <Svg width={48} height={48} strokeLinecap="round">
          <Path d={ARMS} stroke={colors.paper} strokeWidth={5} />
          <Path d={ARMS} stroke={colors.text} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  )
}
