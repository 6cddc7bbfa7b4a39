import Move from 'lucide-react-native/icons/move'
import { type ReactElement, useMemo } from 'react'
import { View } from 'react-native'

import type { Handle } from '/app/domain/editing/services/handles'
import type { Scene } from '/app/domain/editing/services/scene'
import type { Placement } from '/app/domain/editing/services/snapper'
import { useStyles } from '/app/theme'
import type { Pixel } from '/geo/geometry/screenView'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'

import { DragPreview } from './DragPreview'
import { centredOn, makeStyles } from './styles'
import { type Hold, LIFT, useHandleDrag } from './useHandleDrag'
import { useScreenView } from './useScreenView'

export interface HandlesProps {
  scene: Scene
  movesShape: boolean
  snapFrom: (handle: Handle, lonLat: LonLat) => Promise<Placement>
  onTap: (handle: Handle) => void
  onDrop: (handle: Handle, lonLat: LonLat) => void
}

const nameOf = ({ role, ref }: Handle): string => {
  const name = t(`editing.handles.${role}`, { number: ref.index + 1 })
  const ofHole = ref.path > 0 ? t('editing.handles.ofHole', { name, number: ref.path }) : name
  return ref.part > 0 ? t('editing.handles.ofPart', { name: ofHole, number: ref.part + 1 }) : ofHole
}

/** Finger-sized targets over the handles that the map draws, and the knobs that have no dot. */
export const Handles = ({ scene, movesShape, snapFrom, onTap, onDrop }: HandlesProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { view, handles } = scene
  const liveView = useScreenView({ live: true }) ?? view
  const { drag, responderFor } = useHandleDrag(onTap, ({ handle, target }) => onDrop(handle, view.toLonLat(target)))

  const target = (handle: Handle, hold: Hold, pixel: Pixel, label: string): ReactElement => (
    <View
      key={label}
      accessible
      role="button"
      aria-label={label}
      onAccessibilityTap={() => onTap(handle)}
      style={[styles.target, centredOn(pixel)]}
      {...responderFor(handle, hold)}
    >
      {(hold === 'grip' || handle.role === 'shape') && (
        <View style={styles.knob}>
          {hold === 'grip' && <View style={styles.stem} />}
          <Icon glyph={Move} color="onPrimary" size={20} />
        </View>
      )}
    </View>
  )

  // Up to 60 of these stay as they are through every frame of a pan or a drag.
  const dots = useMemo(
    () =>
      handles
        .filter(handle => handle.role !== 'shape')
        .map(handle => target(handle, 'direct', handle.pixel, nameOf(handle)))
        .reverse(),
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [handles, styles, onTap, onDrop]
  )
  const knobs = handles.flatMap(handle => {
    if (handle.role !== 'shape' && !handle.isSelected) return []
    const [x, y] = liveView.toScreen(handle.lonLat)
    return handle.role === 'shape'
      ? target(handle, 'direct', [x, y], nameOf(handle))
      : target(handle, 'grip', [x, y + LIFT], t('editing.handles.grip'))
  })

  return (
    <>
      {drag && <DragPreview scene={scene} drag={drag} movesShape={movesShape} snapFrom={snapFrom} />}
      <View style={[styles.layer, drag && styles.unseen]}>
        {dots}
        {knobs}
      </View>
    </>
  )
}
