import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useStyles, useTheme } from '/app/theme'
import { Overlay } from '/libs/overlay'
import { Header } from '/ui/Header'
import { Scroller } from '/ui/Scroller'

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

  return (
    <Overlay label={title} backdropColor={colors.backdrop} onClose={onClose}>
      <View style={styles.margin}>
        <View style={styles.dialog}>
          <Header title={title} onClose={onClose} />
          <Scroller style={styles.scroller} contentContainerStyle={styles.body}>
            {children}
          </Scroller>
          {actions && <View style={styles.foot}>{actions}</View>}
        </View>
      </View>
    </Overlay>
  )
}
