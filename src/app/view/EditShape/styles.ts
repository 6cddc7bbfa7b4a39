import { StyleSheet, type ViewStyle } from 'react-native'

import {
  type Colors,
  FLOATING_SHADOW,
  radius,
  space,
  TOUCH_TARGET
} from '/app/theme'

import { LIFT } from './useHandleDrag'

const KNOB = 36
const FILL = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0
} as const
const SPOT = {
  position: 'absolute',
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
  alignItems: 'center',
  justifyContent: 'center'
} as const
/** Keeps a browser from scrolling or selecting during a drag. Phones ignore both keys. */
const OWNS_GESTURES = { touchAction: 'none', userSelect: 'none' } as ViewStyle

export const centredOn = ([x, y]: [number, number]): ViewStyle => ({
  left: x - TOUCH_TARGET / 2,
  top: y - TOUCH_TARGET / 2
})

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    layer: { ...FILL, pointerEvents: 'box-none' },
    marks: { ...FILL, pointerEvents: 'none' },
    shield: { ...FILL, ...OWNS_GESTURES },
    unseen: { opacity: 0 },
    centring: {
      ...FILL,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none'
    },
    target: { ...SPOT, ...OWNS_GESTURES, cursor: 'pointer' },
    mark: { ...SPOT, pointerEvents: 'none' },
    knob: {
      width: KNOB,
      height: KNOB,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
      boxShadow: FLOATING_SHADOW,
      pointerEvents: 'none'
    },
    stem: {
      position: 'absolute',
      bottom: KNOB,
      width: 2,
      height: LIFT - KNOB / 2 - 10,
      backgroundColor: colors.primary
    },
    snapCue: {
      width: 28,
      height: 28,
      borderWidth: 3,
      borderColor: colors.warning,
      boxShadow: `0 0 0 2px ${colors.paper}`
    },
    diamond: { transform: [{ rotate: '45deg' }] },
    problem: {
      width: 36,
      height: 36,
      borderRadius: radius.pill,
      borderWidth: 4,
      borderColor: colors.error,
      boxShadow: `0 0 0 2px ${colors.paper}`
    },
    nextEdge: {
      transform: [{ translateY: -44 }],
      paddingHorizontal: space.s,
      paddingVertical: 2,
      overflow: 'hidden',
      borderRadius: radius.field,
      backgroundColor: colors.paper
    },
    tools: { justifyContent: 'space-around' }
  })
