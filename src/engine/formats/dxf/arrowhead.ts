import { Entity } from '/engine/formats/dxf/Entity'
import { type Definitions, nameIn } from '/engine/formats/dxf/readEntities'

const [SCALE, ARROW_SIZE, ARROW_BLOCK] = [40, 41, 341]

/** A leader may override its style, in pairs of a setting's code and its value. */
const settingOf = (
  leader: Entity,
  style: Entity | undefined,
  code: number
): string | undefined => {
  const pairs = leader.tags.filter(([tag]) => [1005, 1040, 1070].includes(tag))
  const at = pairs.findIndex(
    ([, value], index) => index % 2 === 0 && Number(value) === code
  )
  return at < 0 ? style?.text(code) : pairs[at + 1]?.[1]
}

/** The INSERT that draws a leader's tip. Null unless its style names a block for that. */
export const arrowheadOf = (
  leader: Entity,
  { blockNames, dimensionStyles }: Definitions
): Entity | null => {
  const style = dimensionStyles.get(nameIn(leader, 3))
  const setting = (code: number): string | undefined =>
    settingOf(leader, style, code)
  const block = blockNames.get(setting(ARROW_BLOCK)?.trim().toUpperCase() ?? '')
  const [tip, next] = leader.points()
  if (!block || !tip || !next || leader.number(71, 1) === 0) return null

  const size =
    Number(setting(ARROW_SIZE) ?? 0.18) * (Number(setting(SCALE)) || 1)
  const angle = Math.atan2(tip[1]! - next[1]!, tip[0]! - next[0]!)
  const values = {
    2: block,
    10: tip[0],
    20: tip[1],
    30: tip[2],
    41: size,
    42: size,
    50: (angle * 180) / Math.PI
  }
  return new Entity(
    'INSERT',
    Object.entries(values).map(([code, value]) => [Number(code), String(value)])
  )
}
