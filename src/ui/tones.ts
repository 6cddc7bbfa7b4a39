import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

export const TONES = {
  info: { ink: 'primary', ground: 'primarySoft', glyph: Info },
  success: { ink: 'success', ground: 'successSoft', glyph: CircleCheck },
  warning: { ink: 'warning', ground: 'warningSoft', glyph: TriangleAlert },
  error: { ink: 'error', ground: 'errorSoft', glyph: CircleAlert }
} as const

export type Tone = keyof typeof TONES
