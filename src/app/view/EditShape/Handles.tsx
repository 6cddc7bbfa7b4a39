import { type ReactElement, useMemo, useState } from 'react'
import { View } from 'react-native'

import type { Handle } from '/app/domain/editing/services/handles'
import type { Scene } from '/app/domain/editing/services/scene'
import type { Placement } from '/app/domain/editing/services/snapper'
import { useStyles } from '/app/theme'
import type { LonLat } from '/geo/types'

import { DragPreview } from './DragPreview'
import { HandleTarget } from './HandleTarget'
import { makeStyles } from './styles'
import type { Drag, Listeners } from './useHandleDrag'
import { useScreenView } from './useScreenView'

export interface HandlesProps {
  scene: Scene
  movesShape: boolean
  snapFrom: (handle: Handle, lonLat: LonLat) => Promise<Placement>
  onTap: (handle: Handle) => void
  onDrop: (handle: Handle, lonLat: LonLat) => void
}

const keyOf = ({ role, ref }: Handle): string =>
  `${role} ${ref.part} ${ref.path} ${ref.index}`

/** Finger-sized targets over the handles that the map draws, and the knobs that have no dot. */
export const Handles = ({
  scene,
  movesShape,
  snapFrom,
  onTap,
  onDrop
}: HandlesProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { view, handles } = scene
  const liveView = useScreenView({ live: true }) ?? view
  const [drag, onDrag] = useState<Drag | null>(null)
  const listeners = useMemo<Listeners>(
    () => ({
      onTap,
      onDrag,
      onDrop: ({ handle, target }) => onDrop(handle, view.toLonLat(target))
    }),
    [onTap, onDrop, view]
  )

  // These stay as they are through every frame of a pan or a drag. The most important lies on top.
  const dots = useMemo(
    () =>
      handles
        .filter(handle => handle.role !== 'shape')
        .map(handle => (
          <HandleTarget
            key={keyOf(handle)}
            handle={handle}
            hold="direct"
            pixel={handle.pixel}
            listeners={listeners}
          />
        ))
        .reverse(),
    [handles, listeners]
  )
  const knob = handles.find(
    handle => handle.role === 'shape' || handle.isSelected
  )

  return (
    <>
      {/* Were it flattened, its opacity would move the held handle to a new native parent. */}
      <View collapsable={false} style={[styles.layer, drag && styles.unseen]}>
        {dots}
        {knob && (
          <HandleTarget
            handle={knob}
            hold={knob.isSelected ? 'grip' : 'direct'}
            pixel={liveView.toScreen(knob.lonLat)}
            listeners={listeners}
          />
        )}
      </View>
      {drag && (
        <DragPreview
          scene={scene}
          drag={drag}
          movesShape={movesShape}
          snapFrom={snapFrom}
        />
      )}
    </>
  )
}
