import type { Overview } from '/app/domain/drawing/models/Overview'

import { serves } from './recipes'

export type OverviewPlan = Pick<Overview, 'recipe' | 'classSql'>

/** Of each kind, enough to undo a change of style without cutting again. */
const KEPT = 2

/** It is just what would be cut for that plan, or holds more values. */
export const fulfils = (own: OverviewPlan, wanted: OverviewPlan): boolean =>
  serves(own.recipe, wanted.recipe) && own.classSql === wanted.classSql

export const reaches = (overview: Overview, zoom: number): boolean =>
  overview.isComplete || overview.maxZoom >= Math.floor(zoom)

/** Takes the newest first, which wins a tie. */
export const chooseOverview = (
  overviews: Overview[],
  wanted: OverviewPlan,
  zoom: number
): Overview | null => {
  const merits: ((overview: Overview) => number | boolean)[] = [
    overview => overview.revision,
    overview => reaches(overview, zoom),
    overview => overview.classSql === wanted.classSql,
    overview => !overview.isSpare,
    overview => overview.maxZoom
  ]
  const best = merits.reduce(
    (left, merit) => {
      const most = Math.max(...left.map(overview => Number(merit(overview))))
      return left.filter(overview => Number(merit(overview)) === most)
    },
    overviews.filter(
      own =>
        serves(own.recipe, wanted.recipe) &&
        (own.classSql === null || own.classSql === wanted.classSql)
    )
  )
  return best[0] ?? null
}

/** Those worth their disk space. Takes the newest first. */
export const usefulOverviews = (overviews: Overview[]): Overview[] => {
  const spare = overviews.filter(({ isSpare }) => isSpare).slice(0, 1)
  const others = overviews.filter(({ isSpare }) => !isSpare)
  const current = others.filter(
    (overview, index) =>
      !others
        .slice(0, index)
        .some(newer => newer.isComplete && fulfils(newer, overview))
  )
  return [
    ...spare,
    ...current.filter(({ isComplete }) => isComplete).slice(0, KEPT),
    ...current.filter(({ isComplete }) => !isComplete).slice(0, 1)
  ]
}
