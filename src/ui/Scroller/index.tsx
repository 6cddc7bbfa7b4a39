import { type ReactElement, type Ref, useRef } from 'react'
import { useImperativeHandle } from 'react'
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View
} from 'react-native'

import { space } from '/app/theme'

interface ScrollerProps extends Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'children'
> {
  ref?: Ref<ScrollView>
}

/** Scrolling content with fields, which keeps the focused one in view as the keyboard takes its room. */
export const Scroller = ({ ref, ...props }: ScrollerProps): ReactElement => {
  const view = useRef<ScrollView>(null)
  const content = useRef<View>(null as unknown as View)
  const offset = useRef(0)
  useImperativeHandle(ref, () => view.current as ScrollView)

  const revealField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = Math.min(top, top + height + space.l - layout.height)
        if (y > offset.current) view.current?.scrollTo({ y })
      }
    )

  return (
    <ScrollView
      ref={view}
      keyboardShouldPersistTaps="handled"
      // Android and browsers do this by themselves.
      {...(Platform.OS === 'ios' && {
        innerViewRef: content,
        onLayout: revealField,
        onScroll: ({ nativeEvent }) =>
          void (offset.current = nativeEvent.contentOffset.y)
      })}
      {...props}
    />
  )
}
