import { type ReactElement, useLayoutEffect } from 'react'
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FullWindowOverlay } from 'react-native-screens'

import type { OverlayProps } from './types'

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' }
})

const keepTouch = (): boolean => true

const OnBackdrop = ({
  backdropColor,
  onClose,
  children
}: OverlayProps): ReactElement => {
  const { top, right, bottom, left } = useSafeAreaInsets()
  const margins = {
    marginTop: top,
    marginRight: right,
    marginBottom: bottom,
    marginLeft: left
  }

  return (
    // Edge to edge, Android does not shrink a window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Pressable
        accessible={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: backdropColor }]}
      />
      <View style={[styles.centre, margins]}>{children}</View>
    </KeyboardAvoidingView>
  )
}

export const Overlay = (props: OverlayProps): ReactElement => {
  const { label, backdropColor, onClose, children } = props

  // A keyboard that is already up would cover it, and go on typing into the field below.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  const content = (
    <View
      aria-label={label}
      onAccessibilityEscape={onClose}
      onStartShouldSetResponder={keepTouch}
      style={styles.fill}
    >
      {backdropColor === undefined ? children : <OnBackdrop {...props} />}
    </View>
  )

  // iOS never shows a Modal beside an open one, and a picker opened from a closing one takes its place.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal transparent onRequestClose={onClose}>
      {content}
    </Modal>
  )
}
