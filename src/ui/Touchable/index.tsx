import type { ReactElement } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

const PRESSED = { opacity: 0.6 }

/** Anything that can be tapped: it is a button unless told otherwise, and shows the press. */
export const Touchable = ({
  style,
  ...props
}: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && PRESSED]}
    {...props}
  />
)
