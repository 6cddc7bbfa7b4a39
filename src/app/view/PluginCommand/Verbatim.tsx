import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import { Text } from '/ui/Text'

import { makeStyles } from './styles'

/** Controls, marks of direction, and the characters that draw as nothing. */
const INVISIBLE = /(?![\n\t])[\p{C}\p{Default_Ignorable_Code_Point}]/gu

const escaped = (character: string): string =>
  `\\u{${character.codePointAt(0)?.toString(16)}}`

/** Text that the user vouches for, so none of it is cut off or hidden. */
export const Verbatim = ({ text }: { text: string }): ReactElement => (
  <View style={useStyles(makeStyles).verbatim}>
    <Text selectable variant="small">
      {text.replace(INVISIBLE, escaped)}
    </Text>
  </View>
)
