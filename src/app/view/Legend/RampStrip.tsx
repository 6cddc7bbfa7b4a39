import type { ReactElement } from 'react'
import Svg, { Rect } from 'react-native-svg'

interface RampStripProps {
  colors: string[]
  width: number
  height?: number
}

export const RampStrip = ({
  colors,
  width,
  height = 18
}: RampStripProps): ReactElement => (
  <Svg
    aria-hidden
    width={width}
    height={height}
    viewBox={`0 0 ${colors.length} 1`}
    preserveAspectRatio="none"
  >
    {colors.map((color, index) => (
      // Each runs to the end, under the next, so that no seam shows.
      <Rect
        key={index}
        x={index}
        y={0}
        width={colors.length - index}
        height={1}
        fill={color}
      />
    ))}
  </Svg>
)
