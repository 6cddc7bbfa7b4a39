import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { useStyles, useTheme } from '/app/theme'
import { t } from '/locales/translate'
import { Touchable } from '/ui/Touchable'

import { useMap, useViewport } from './stage'
import { makeStyles } from './styles'

export const Compass = (): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const map = useMap()
  const bearing = useViewport({ live: true })?.camera.bearing ?? 0

  return (
    <Touchable
      aria-label={t('map.compass')}
      onPress={() => map.moveTo({ bearing: 0, pitch: 0 })}
      style={styles.compass}
    >
      <View style={{ transform: [{ rotate: `${-bearing}deg` }] }}>
        <Svg width={28} height={28} viewBox="0 0 28 28">
          <Path d="M14 1l5.5 13h-11z" fill={colors.error} />
          <Path d="M14 27l5.5-13h-11z" fill={colors.fieldBorder} />
        </Svg>
      </View>
    </Touchable>
  )
}
