import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { space, useStyles } from '/app/theme'
import { useFontScale } from '/libs/textSize'
import { type Glyph, Icon } from '/ui/Icon'
import { SIDE_PANEL_WIDTH } from '/ui/Sheet/styles'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

export interface Tile {
  icon: Glyph
  label: string
  onPress: () => void
  danger?: boolean
}

/** What the longest word of a label needs, at the usual text size. */
const LEAST_WIDTH = { small: 106, caption: 84 }

/** Actions in a grid, which takes less of the map than a list. */
export const Tiles = ({
  tiles,
  columns = 3
}: {
  tiles: (Tile | false)[]
  columns?: number
}): ReactElement => {
  const styles = useStyles(makeStyles)

  const width =
    Math.min(useWindowDimensions().width, SIDE_PANEL_WIDTH) - space.l
  const room = width / useFontScale()
  const fitting = Math.max(
    1,
    Math.min(columns, Math.floor(room / LEAST_WIDTH.caption))
  )
  const variant = room / fitting < LEAST_WIDTH.small ? 'caption' : 'small'
  return (
    <View style={styles.grid}>
      {tiles
        .filter(tile => tile !== false)
        .map(({ icon, label, onPress, danger }) => (
          <View
            key={label}
            style={[
              styles.cell,
              { width: `${Math.floor(1e4 / fitting) / 100}%` }
            ]}
          >
            <Touchable
              aria-label={label}
              onPress={() => onPress()}
              style={[styles.tile, fitting === 1 && styles.row]}
            >
              <Icon glyph={icon} color={danger ? 'error' : 'primary'} />
              <Text
                variant={variant}
                color={danger ? 'error' : 'text'}
                align={fitting === 1 ? undefined : 'center'}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          </View>
        ))}
    </View>
  )
}
