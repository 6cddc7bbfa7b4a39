import { formatHeight, type UnitSystem } from '/geo/measure/format'
import type { Solid } from '/geo/solids/Solid'
import { t } from '/locales/translate'
import type { Fact } from '/ui/Facts'

const countsOf = (solid: Solid): Fact[] => {
  const counted = (count: number): string =>
    t('scene.facts.count', { value: count })
  if (solid.kind === 'model')
    return [
      { label: t('scene.facts.triangles'), value: counted(solid.triangleCount) }
    ]
  if (solid.kind === 'tiles3d')
    return solid.tileCount === null
      ? []
      : [{ label: t('scene.facts.tiles'), value: counted(solid.tileCount) }]
  const { pointCount, keptCount, crsName } = solid
  return [
    {
      label: t('scene.facts.points'),
      value:
        keptCount < pointCount
          ? t('scene.facts.thinned', { all: pointCount, kept: keptCount })
          : counted(pointCount)
    },
    { label: t('layers.crs'), value: crsName }
  ]
}

export const solidFacts = (solid: Solid, units: UnitSystem): Fact[] => {
  const [low, high] = solid.heights.map(height => formatHeight(height, units))
  return [
    ...countsOf(solid),
    {
      label: t('scene.facts.heights'),
      value: t('scene.facts.range', { low, high })
    }
  ]
}
