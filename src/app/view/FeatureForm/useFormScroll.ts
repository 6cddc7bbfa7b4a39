import { type RefObject, useEffect, useMemo, useRef } from 'react'
import {
  type HostInstance,
  Keyboard,
  type ScrollView,
  TextInput,
  type View
} from 'react-native'

import { space } from '/app/theme'

export interface FormScroll {
  scrollRef: RefObject<ScrollView | null>
  contentRef: RefObject<View | null>
  /** A ref that makes a view reachable by `showItem`. */
  register: (id: string) => (view: View | null) => void
  showItem: (id: string) => void
  showTop: () => void
}

/** Brings a field into view: the first with an error, or the one that the keyboard is for. */
export const useFormScroll = (): FormScroll => {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)

  const scroll = useMemo(() => {
    const views = new Map<string, View | null>()
    const scrollTo = (y: number): void =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - space.l) })
    const show = (view: HostInstance | null | undefined): void => {
      if (contentRef.current) {
        view?.measureLayout(contentRef.current, (_, y) => scrollTo(y))
      }
    }
    return {
      scrollRef,
      contentRef,
      show,
      register: (id: string) => (view: View | null) => void views.set(id, view),
      // After the render that adds the message or the photo.
      showItem: (id: string) =>
        void requestAnimationFrame(() => show(views.get(id))),
      showTop: () => scrollTo(0)
    }
  }, [])

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      scroll.show(TextInput.State.currentlyFocusedInput())
    )
    return () => listener.remove()
  }, [scroll])

  return scroll
}
