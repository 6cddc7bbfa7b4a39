import { fireEvent, render, screen } from '@testing-library/react-native'
import { KeyboardAvoidingView, Modal, Platform, Text } from 'react-native'

import { Overlay } from '.'

const dialog = (label: string, onClose = jest.fn()) => (
  <Overlay label={label} backdropColor="black" onClose={onClose}>
    <Text>{label}</Text>
  </Overlay>
)

afterEach(() => jest.restoreAllMocks())

it('shows a question over an open dialog on iOS, with no view controller to refuse it', () => {
  render(
    <>
      {dialog('Photo')}
      {dialog('Remove it?')}
    </>
  )

  expect(screen.getByText('Remove it?')).toBeTruthy()
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([])
})

it('makes room for the keyboard on Android, and closes on Back', () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const onClose = jest.fn()
  render(dialog('Rename', onClose))

  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.behavior).toBe(
    'padding'
  )
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')
  expect(onClose).toHaveBeenCalledTimes(1)
})
