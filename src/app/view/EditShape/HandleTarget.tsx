import Move from 'lucide-react-native/icons/move'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Handle } from '/app/domain/editing/services/handles'
import { useStyles } from '/app/theme'
import type { Pixel } from '/geo/geometry/screenView'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'

import { centredOn, makeStyles } from './styles'
import { type Hold, LIFT, type Listeners, useHandleDrag } from './useHandleDrag'

interface HandleTargetProps {
  handle: Handle
  hold: Hold
  pixel: Pixel
  listeners: Listeners
}

const nameOf = ({ role, ref }: Handle): string => {
  const name = t(`editing.handles.${role}`, { number: ref.index + 1 })
  const ofHole =
    ref.path > 0
      ? t('editing.handles.ofHole', { name, number: ref.path })
      : name
  return ref.part > 0
    ? t('editing.handles.ofPart', { name: ofHole, number: ref.part + 1 })
    : ofHole
}

export const HandleTarget = ({
  handle,
  hold,
  pixel: [x, y],
  listeners
}: HandleTargetProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const isGrip = hold === 'grip'

  return (
    <View
      accessible
      role="button"
      aria-label={isGrip ? t('editing.handles.grip') : nameOf(handle)}
      // A keyboard goes from vertex to vertex with its shortcuts, not through dozens of tab stops.
      tabIndex={-1}
      onAccessibilityTap={() => listeners.onTap(handle)}
      style={[styles.target, centredOn([x, isGrip ? y + LIFT : y])]}
      {...useHandleDrag(handle, hold, listeners)}
    >
      {(isGrip || handle.role === 'shape') && (
        <View style={styles.knob}>
          {isGrip && <View style={styles.stem} />}
          <Icon glyph={Move} color="onPrimary" size={20} />
        </View>
      )}
    </View>
  )
}
