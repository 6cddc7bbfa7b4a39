import { skipToken, useQuery } from '@tanstack/react-query'

import { useSettings } from '/app/view/data/useSettings'
import { type CoordinateFormat, isNotation } from '/geo/coordinates'
import { findCrs } from '/geo/crs/resolve'

/** The format chosen in Settings, for `formatCoordinates`. It is decimal degrees until a grid has loaded. */
export const useCoordinateFormat = (): CoordinateFormat => {
  const { coordinateFormat: setting } = useSettings()
  const { data: grid } = useQuery({
    queryKey: ['coordinateFormat', setting],
    queryFn: isNotation(setting) ? skipToken : () => findCrs(setting)
  })
  return isNotation(setting) ? setting : (grid ?? 'decimal')
}
