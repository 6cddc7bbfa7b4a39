import Image from 'lucide-react-native/icons/image'
import Table from 'lucide-react-native/icons/table'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'

import { isFeatureLayer, type Layer } from '/app/domain/layers/models/Layer'
import { activeStyle } from '/app/domain/styling/services/activeStyle'
import { heatColors } from '/app/domain/styling/services/mapLayers/density'
import { symbolRules } from '/app/domain/styling/services/symbolRules'
import { Icon } from '/ui/Icon'

import { RampStrip } from './RampStrip'
import { Swatch } from './Swatch'

/** A whole layer in one small picture. */
export const LayerSwatch = ({ layer }: { layer: Layer }): ReactElement => {
  if (!isFeatureLayer(layer))
    return (
      <Icon
        glyph={layer.source.status === 'error' ? TriangleAlert : Image}
        color="textSecondary"
      />
    )
  const family = layer.table.geometryFamily
  if (family === 'none') return <Icon glyph={Table} color="textSecondary" />

  const style = activeStyle(layer)
  const classColors = symbolRules(style).flatMap(({ key, color }) =>
    typeof key === 'number' ? [color] : []
  )
  const colors =
    style.renderer === 'heatmap'
      ? heatColors(style)
      : [...new Set(classColors)].slice(0, 7)
  if (colors.length > 1)
    return <RampStrip colors={colors} width={28} height={20} />
  return (
    <Swatch
      family={family}
      style={style}
      rule={{ color: colors[0] ?? style.color, scale: 1 }}
    />
  )
}
