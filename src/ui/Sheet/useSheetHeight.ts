import { useEffect, useMemo, useRef, useState } from 'react'
import {
  type GestureResponderHandlers,
  Keyboard,
  PanResponder
} from 'react-native'

export type SheetSize = 'peek' | 'half' | 'full'

export const HALF_SHARE = 0.56

const SIZES: SheetSize[] = ['peek', 'half', 'full']
const DRAG_START = 6
const DRAG_STEP = 40

interface SheetHeight {
  size: SheetSize
  maxHeight: number
  dragHandlers: GestureResponderHandlers
  toggle: () => void
}

/** A sheet is as tall as its content, up to a limit that a drag or the keyboard moves. */
export const useSheetHeight = (
  initial: SheetSize,
  available: number
): SheetHeight => {
  const [chosen, setChosen] = useState(initial)
  const [typing, setTyping] = useState(false)
  const [dragged, setDragged] = useState(0)
  const size = typing ? 'full' : chosen
  const limits = { peek: 80, half: available * HALF_SHARE, full: available }
  const latest = useRef({ size, limits })
  latest.current = { size, limits }

  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false))
    ]
    return () => listeners.forEach(listener => listener.remove())
  }, [])

  const dragHandlers = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dy }) =>
          Math.abs(dy) > DRAG_START,
        onPanResponderMove: (_, { dy }) => setDragged(dy),
        onPanResponderTerminate: () => setDragged(0),
        onPanResponderRelease: (_, { dy }) => {
          const { size: from, limits: heights } = latest.current
          const miss = (candidate: SheetSize): number =>
            Math.abs(heights[candidate] - (heights[from] - dy))
          const ahead = SIZES.filter(
            candidate => (heights[from] - heights[candidate]) * dy > 0
          )
          if (Math.abs(dy) > DRAG_STEP)
            setChosen(ahead.sort((a, b) => miss(a) - miss(b))[0] ?? from)
          setDragged(0)
        }
      }).panHandlers,
    []
  )

  return {
    size: dragged < 0 && size === 'peek' ? 'half' : size,
    maxHeight: Math.max(
      limits.peek,
      Math.min(available, limits[size] - dragged)
    ),
    dragHandlers,
    toggle: () => setChosen(size === 'half' ? 'full' : 'half')
  }
}
