import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '/app/theme'
import { useFocusScope } from '/libs/focus'
import { Header, type HeaderProps } from '/ui/Header'
import { Scroller } from '/ui/Scroller'

import { makeStyles } from './styles'

interface ScreenProps extends HeaderProps {
  /** Buttons with `grow`, which stay above the keyboard. */
  footer?: ReactNode
  /** The content takes the whole window and scrolls by itself, as a table does. */
  fill?: boolean
  /** A grey ground, for a screen of lists. Fields belong on paper. */
  ground?: boolean
  children: ReactNode
}

export const Screen = ({
  footer,
  fill,
  ground,
  children,
  ...header
}: ScreenProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { top, right, bottom, left } = useSafeAreaInsets()
  const scope = useFocusScope()
  const column = !fill && styles.column

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        ground && styles.ground,
        { paddingLeft: left, paddingRight: right }
      ]}
    >
      <View ref={scope} style={[styles.head, { paddingTop: top }]}>
        <View style={column}>
          <Header {...header} />
        </View>
      </View>
      {fill ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <Scroller
          style={styles.fill}
          contentContainerStyle={[styles.body, column]}
        >
          {children}
        </Scroller>
      )}
      <View style={[!!footer && styles.foot, { paddingBottom: bottom }]}>
        {footer && <View style={[styles.buttons, column]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  )
}
