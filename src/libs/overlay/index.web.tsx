import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import Modal from 'react-native-modal'

import { useFocusScope } from '/libs/focus'

import type { OverlayProps } from './types'

const NO_MARGIN = { margin: 0 }

export const Overlay = ({
  label,
  backdropColor,
  onClose,
  children
}: OverlayProps): ReactElement => {
  const { width, height } = useWindowDimensions()

  // The modal takes the focus and keeps it, but forgets the opener if a field inside was quicker.
  useFocusScope()
  return (
    <Modal
      isVisible
      deviceWidth={width}
      deviceHeight={height}
      aria-label={label}
      animationIn="fadeIn"
      animationInTiming={1}
      hasBackdrop={backdropColor !== undefined}
      backdropTransitionInTiming={1}
      backdropColor={backdropColor}
      backdropOpacity={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={NO_MARGIN}
    >
      {children}
    </Modal>
  )
}
