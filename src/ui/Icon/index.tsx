import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import { type Colors, useTheme } from '/app/theme'

export type Glyph = LucideIcon

interface IconProps {
  glyph: Glyph
  color?: keyof Colors
  size?: number
}

export const Icon = ({
  glyph: Drawing,
  color = 'text',
  size = 24
}: IconProps): ReactElement => (
  <Drawing aria-hidden color={useTheme().colors[color]} size={size} />
)
