import { type ReactElement, type ReactNode, use } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MOST_CHROME_SCALE, space, useStyles } from '/app/theme'
import { useFocusScope } from '/libs/focus'
import { DockContext } from '/ui/Sheet/dock'
import { TextScaleLimit } from '/ui/Text/limit'

import { makeStyles } from './styles'

interface BarProps {
  /** For screen readers. */
  label: string
  children: ReactNode
}

/** A few rows of tools at the foot of the map, for work that needs most of the map in view. */
export const Bar = ({ label, children }: BarProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { bottom } = useSafeAreaInsets()
  const scope = useFocusScope()
  const { onCover } = use(DockContext)

  return (
    <View
      style={styles.anchor}
      onLayout={({ nativeEvent }) =>
        onCover({ left: 0, bottom: nativeEvent.layout.height })
      }
    >
      <View
        ref={scope}
        role="region"
        aria-label={label}
        style={[styles.bar, { paddingBottom: bottom + space.s }]}
      >
        <TextScaleLimit value={MOST_CHROME_SCALE}>{children}</TextScaleLimit>
      </View>
    </View>
  )
}
