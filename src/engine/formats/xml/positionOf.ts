import { UserError } from '/errors/UserError'
import type { Position } from '/geo/types'

export const positionOf = (ordinates: (string | undefined)[]): Position => {
  const position = ordinates
    .slice(0, 3)
    .map(text => (text?.trim() ? Number(text) : NaN))
  if (position.length < 2 || !position.every(Number.isFinite)) {
    throw new UserError('files.xml.badCoordinate', {
      text: ordinates.join(',').slice(0, 60)
    })
  }
  return position
}
