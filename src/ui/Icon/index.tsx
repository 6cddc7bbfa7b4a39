import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'

import { type Colors, useTheme } from '/app/theme'

export type Glyph = LucideIcon

interface IconProps {
  glyph: Glyph
  color?: keyof Colors
  size?: number
}

/** Memoized, since an icon is a tree of SVG elements and a screen has dozens. */
export const Icon = memo(
  ({ glyph: Drawing, color = 'text', size = 24 }: IconProps): ReactElement => (
    <Drawing aria-hidden color={useTheme().colors[color]} size={size} />
  )
)
