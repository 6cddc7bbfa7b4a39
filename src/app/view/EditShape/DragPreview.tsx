import { type ReactElement, useCallback, useMemo } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { useStyles, useTheme } from '/app/theme'

import type { HandlesProps } from './Handles'
import { SnapCue } from './SnapCue'
import { makeStyles } from './styles'
import { pathData, tether } from './svgPaths'
import type { Drag } from './useHandleDrag'
import { useSnapPreview } from './useSnapPreview'

type DragPreviewProps = Pick<
  HandlesProps,
  'scene' | 'movesShape' | 'snapFrom'
> & { drag: Drag }

/** Only this is drawn on each frame of a drag. It covers the map, so a second finger cannot pan it. */
export const DragPreview = ({
  scene: { view, parts },
  drag,
  movesShape,
  snapFrom
}: DragPreviewProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const { handle, target, stem } = drag
  const snap = useSnapPreview(
    useCallback(
      () => snapFrom(handle, view.toLonLat(target)),
      [snapFrom, handle, view, target]
    )
  )
  const [x, y] = snap ? view.toScreen(snap.lonLat) : target

  const outline = useMemo(
    () =>
      (movesShape ? parts.flatMap(part => part.paths) : [])
        .map(path =>
          pathData(path.visible.map(index => path.pixels[index] as number[]))
        )
        .join(''),
    [movesShape, parts]
  )
  const lines = movesShape
    ? outline
    : handle.tethers.map(end => tether([x, y], end)).join('')
  const shift = movesShape
    ? `translate(${x - handle.pixel[0]} ${y - handle.pixel[1]})`
    : undefined

  return (
    <View style={styles.shield}>
      <Svg aria-hidden width={view.width} height={view.height}>
        <G transform={shift} fill="none" strokeLinejoin="round">
          <Path d={lines} stroke={colors.paper} strokeWidth={5} />
          <Path
            d={lines}
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeDasharray="7 5"
          />
        </G>
        {stem > 0 && (
          <Path
            d={pathData([
              [x, y + 10],
              [target[0], target[1] + stem]
            ])}
            stroke={colors.primary}
            strokeWidth={2}
          />
        )}
        <Circle
          cx={x}
          cy={y}
          r={9}
          fill="none"
          stroke={colors.paper}
          strokeWidth={6}
        />
        <Circle
          cx={x}
          cy={y}
          r={9}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
        />
        <Circle cx={x} cy={y} r={1.5} fill={colors.text} />
      </Svg>
      {snap && <SnapCue snap={snap} view={view} />}
    </View>
  )
}
