import Box from 'lucide-react-native/icons/box'
import Image from 'lucide-react-native/icons/image'
import Table from 'lucide-react-native/icons/table'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'

import {
  type FeatureLayer,
  isFeatureLayer,
  type Layer
} from '/app/domain/layers/models/Layer'
import { isRasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { rasterLegend } from '/app/domain/rasters/services/rasterLegend'
import { activeStyle } from '/app/domain/styling/services/activeStyle'
import { heatColors } from '/app/domain/styling/services/mapLayers/density'
import {
  ownColorFieldIds,
  readOwnColors
} from '/app/domain/styling/services/ownColors'
import { symbolRules } from '/app/domain/styling/services/symbolRules'
import { useLayerQuery } from '/app/view/data'
import { Icon } from '/ui/Icon'

import { RampStrip } from './RampStrip'
import { Swatch } from './Swatch'

const SymbolSwatch = ({ layer }: { layer: FeatureLayer }): ReactElement => {
  const ownFields = ownColorFieldIds(layer)
  const own = useLayerQuery(layer, ['ownColors', ...ownFields], async () =>
    ownFields.length > 0 ? readOwnColors(layer) : []
  )
  const style = activeStyle(layer)
  const classColors = symbolRules(style).flatMap(({ key, color }) =>
    typeof key === 'number' ? [color] : []
  )
  const colors =
    style.renderer === 'heatmap'
      ? heatColors(style)
      : [...new Set([...classColors, ...(own.data ?? [])])].slice(0, 7)
  if (colors.length > 1)
    return <RampStrip colors={colors} width={28} height={20} />
  return (
    <Swatch
      family={layer.table.geometryFamily}
      style={style}
      rule={{ color: colors[0] ?? style.color, scale: 1 }}
    />
  )
}

/** A whole layer in one small picture. */
export const LayerSwatch = ({ layer }: { layer: Layer }): ReactElement => {
  const legend =
    isRasterLayer(layer) && !layer.source.error && rasterLegend(layer)
  if (legend && legend.kind === 'ramp')
    return <RampStrip colors={legend.colors} width={28} height={20} />
  if (!isFeatureLayer(layer))
    return (
      <Icon
        glyph={
          layer.source.status === 'error'
            ? TriangleAlert
            : layer.source.solid
              ? Box
              : Image
        }
        color="textSecondary"
      />
    )
  if (layer.table.geometryFamily === 'none')
    return <Icon glyph={Table} color="textSecondary" />
  return <SymbolSwatch layer={layer} />
}
