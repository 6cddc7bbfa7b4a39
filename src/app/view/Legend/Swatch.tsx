import type { ReactElement } from 'react'
import Svg, { Circle, Path, Rect } from 'react-native-svg'

import type { Style } from '/app/domain/styling/models/Style'
import { DASH_PATTERNS } from '/app/domain/styling/services/mapLayers/shapes'
import type { SymbolRule } from '/app/domain/styling/services/symbolRules'
import { MARKER_PATHS } from '/constants/markers'
import type { GeometryFamily } from '/geo/types'

interface SwatchProps {
  family: GeometryFamily
  style: Style
  rule: Pick<SymbolRule, 'color' | 'scale'>
}

const BOX = 28
const MIDDLE = BOX / 2

/** One class's symbol, as the map draws it. */
export const Swatch = ({
  family,
  style,
  rule: { color, scale }
}: SwatchProps): ReactElement => {
  const outline = {
    stroke: style.outlineColor,
    strokeWidth: Math.min(style.outlineWidth, 3)
  }
  const fill = { fill: color, fillOpacity: style.fillOpacity }
  const dashes = (width: number): number[] | undefined =>
    DASH_PATTERNS[style.dash]?.map(length => length * width)
  const size = Math.min(BOX - 2, style.size * scale)
  const lineWidth = Math.min(12, style.lineWidth * scale)

  const symbol = (): ReactElement => {
    if (family === 'line')
      return (
        <Path
          d="M2 14h24"
          stroke={color}
          strokeWidth={lineWidth}
          strokeDasharray={dashes(lineWidth)}
        />
      )
    if (family !== 'point')
      return (
        <Rect
          x={4}
          y={5}
          width={20}
          height={18}
          rx={2}
          {...fill}
          {...outline}
          strokeDasharray={dashes(outline.strokeWidth)}
        />
      )
    if (style.marker === 'circle')
      return (
        <Circle
          cx={MIDDLE}
          cy={MIDDLE}
          r={(size + outline.strokeWidth) / 2}
          {...fill}
          {...outline}
        />
      )
    const corner = (BOX - size) / 2
    return (
      <Path
        d={MARKER_PATHS[style.marker]}
        transform={`translate(${corner} ${corner}) scale(${size / 24})`}
        {...fill}
      />
    )
  }

  return (
    <Svg aria-hidden width={BOX} height={BOX}>
      {symbol()}
    </Svg>
  )
}
