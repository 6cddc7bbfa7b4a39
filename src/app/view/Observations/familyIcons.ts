import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import MapPin from 'lucide-react-native/icons/map-pin'
import Pentagon from 'lucide-react-native/icons/pentagon'
import Shapes from 'lucide-react-native/icons/shapes'
import Spline from 'lucide-react-native/icons/spline'

import type { GeometryFamily } from '/geo/types'
import type { Glyph } from '/ui/Icon'

export const FAMILY_ICONS: Record<GeometryFamily, Glyph> = {
  point: MapPin,
  line: Spline,
  polygon: Pentagon,
  mixed: Shapes,
  none: ClipboardList
}
