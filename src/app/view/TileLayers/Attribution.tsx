import { type ReactElement, useState } from 'react'

import type { TileLayer } from '/app/domain/sources/models/TileLayer'
import { useStyles } from '/app/theme'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

export const Attribution = ({
  layers
}: {
  layers: TileLayer[]
}): ReactElement | null => {
  const styles = useStyles(makeStyles)
  const [isWhole, setWhole] = useState(false)
  const credits = new Set(
    layers.map(layer => layer.source.tiles.attribution).filter(Boolean)
  )
  if (credits.size === 0) return null

  return (
    <Touchable
      role="button"
      aria-expanded={isWhole}
      style={styles.attributionTarget}
      onPress={() => setWhole(!isWhole)}
    >
      <Text
        variant="caption"
        style={styles.attribution}
        color="textSecondary"
        numberOfLines={isWhole ? undefined : 1}
      >
        {[...credits].join(' · ')}
      </Text>
    </Touchable>
  )
}
