import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import { type Glyph, Icon } from '/ui/Icon'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

export interface Tile {
  icon: Glyph
  label: string
  onPress: () => void
  danger?: boolean
}

/** Actions in a grid, which takes less of the map than a list. */
export const Tiles = ({
  tiles,
  columns = 3
}: {
  tiles: (Tile | false)[]
  columns?: number
}): ReactElement => {
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.grid}>
      {tiles
        .filter(tile => tile !== false)
        .map(({ icon, label, onPress, danger }) => (
          <View
            key={label}
            style={[
              styles.cell,
              { width: `${Math.floor(1e4 / columns) / 100}%` }
            ]}
          >
            <Touchable
              aria-label={label}
              onPress={() => onPress()}
              style={styles.tile}
            >
              <Icon glyph={icon} color={danger ? 'error' : 'primary'} />
              <Text
                variant={columns > 3 ? 'caption' : 'small'}
                color={danger ? 'error' : 'text'}
                align="center"
              >
                {label}
              </Text>
            </Touchable>
          </View>
        ))}
    </View>
  )
}
