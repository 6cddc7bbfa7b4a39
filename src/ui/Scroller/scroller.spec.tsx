import { fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { ScrollView, TextInput } from 'react-native'

import { Scroller } from '.'

it('scrolls to a field that the keyboard has covered, and leaves one that is in view', () => {
  const field = {
    measureLayout: (_: unknown, report: (...box: number[]) => void) =>
      report(0, 500, 300, 50)
  }
  Object.assign(TextInput, { State: { currentlyFocusedInput: () => field } })
  const ref = createRef<ScrollView>()
  render(<Scroller ref={ref} />)
  const resize = (height: number) =>
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: { layout: { height } }
    })

  resize(700)
  expect(ref.current!.scrollTo).not.toHaveBeenCalled()
  resize(300)
  expect(ref.current!.scrollTo).toHaveBeenCalledWith({ y: 274 })
})
