import { type ReactElement, use } from 'react'
import {
  Text as NativeText,
  type TextProps as NativeTextProps
} from 'react-native'

import { type Colors, useTheme } from '/app/theme'
import { sizeText } from '/libs/textSize'

import { TextScaleLimit } from './limit'
import { SIZES, variants } from './styles'

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants
  color?: keyof Colors
  align?: 'center' | 'right'
}

export const Text = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement => {
  const { colors } = useTheme()
  const mostScale = use(TextScaleLimit) ?? props.maxFontSizeMultiplier
  return (
    <NativeText
      style={[
        variants[variant],
        !!mostScale && sizeText(SIZES[variant], mostScale),
        { color: colors[color], textAlign: align },
        style
      ]}
      {...props}
      maxFontSizeMultiplier={mostScale}
    />
  )
}
