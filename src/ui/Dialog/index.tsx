import type { ReactElement, ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import Modal from 'react-native-modal'

import { useStyles, useTheme } from '/app/theme'
import { Header } from '/ui/Header'

import { makeStyles } from './styles'

interface DialogProps {
  title: string
  onClose: () => void
  /** Buttons with `grow`, the main one last. */
  actions?: ReactNode
  children?: ReactNode
}

/** Open for as long as it is mounted. */
export const Dialog = ({
  title,
  onClose,
  actions,
  children
}: DialogProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const { width, height } = useWindowDimensions()

  return (
    <Modal
      isVisible
      avoidKeyboard
      deviceWidth={width}
      deviceHeight={height}
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={1}
      backdropTransitionInTiming={1}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <View style={styles.dialog}>
        <Header title={title} onClose={onClose} />
        <ScrollView
          style={styles.scroller}
          contentContainerStyle={styles.body}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {actions && <View style={styles.foot}>{actions}</View>}
      </View>
    </Modal>
  )
}
