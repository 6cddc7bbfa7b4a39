import { useRef } from 'react'
import type { GestureResponderEvent, ViewProps } from 'react-native'

import type { Handle } from '/app/domain/editing/services/handles'
import type { Pixel } from '/geo/geometry/screenView'

/** How far above a finger the vertex rides, so that the finger does not hide where it goes. */
export const LIFT = 56
/** A finger that moves less than this has tapped. */
const SLOP = 6

export interface Drag {
  handle: Handle
  target: Pixel
  /** How far the finger is below the target. */
  stem: number
}

/** `grip` is the knob under the selected vertex, where the finger is out of the way already. */
export type Hold = 'direct' | 'grip'

const isMouse = ({ nativeEvent }: GestureResponderEvent): boolean =>
  'type' in nativeEvent && String(nativeEvent.type).startsWith('mouse')

export interface Listeners {
  onTap: (handle: Handle) => void
  onDrag: (drag: Drag | null) => void
  onDrop: (drag: Drag) => void
}

/** The touch handlers of one handle. It is a view over the map, so the map never sees them and does not pan. */
export const useHandleDrag = (
  handle: Handle,
  hold: Hold,
  { onTap, onDrag, onDrop }: Listeners
): ViewProps => {
  const gesture = useRef<{
    start: Pixel
    lift: number
    drag: Drag | null
  } | null>(null)

  const finish = (): void => {
    gesture.current = null
    onDrag(null)
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: event => {
      const isLifted =
        hold === 'direct' && handle.role !== 'shape' && !isMouse(event)
      gesture.current = {
        start: [event.nativeEvent.pageX, event.nativeEvent.pageY],
        lift: isLifted ? LIFT : 0,
        drag: null
      }
      // Android then keeps native views, such as the map, out of this gesture.
      return true
    },
    onResponderMove: ({ nativeEvent: { pageX, pageY, touches } }) => {
      const held = gesture.current
      if (!held || touches.length > 1) return
      const [dx, dy] = [pageX - held.start[0], pageY - held.start[1]]
      if (!held.drag && Math.hypot(dx, dy) < SLOP) return
      held.drag = {
        handle,
        target: [handle.pixel[0] + dx, handle.pixel[1] + dy - held.lift],
        stem: hold === 'grip' ? LIFT : held.lift
      }
      onDrag(held.drag)
    },
    onResponderRelease: () => {
      const moved = gesture.current?.drag
      finish()
      if (moved) onDrop(moved)
      else onTap(handle)
    },
    onResponderTerminate: finish
  }
}
