import type {
  ImportPlan,
  PlannedSource
} from '/app/domain/importing/models/ImportPlan'
import type { Message } from '/errors/UserError'

const LARGE_FILE_BYTES = 200e6

export const isTooLargeToStream = ({
  streams,
  sizeBytes
}: PlannedSource): boolean => !streams && sizeBytes > LARGE_FILE_BYTES

/** Why the chosen layers cannot be placed until the user picks a CRS. */
export const crsQuestion = ({
  layers,
  chosenLayers,
  options
}: PlannedSource): Message | null =>
  options.crs
    ? null
    : (layers.find(
        ({ name, crsProblem }) => crsProblem && chosenLayers.includes(name)
      )?.crsProblem ?? null)

const hasOpenQuestion = (source: PlannedSource): boolean =>
  crsQuestion(source) !== null ||
  (!!source.csv?.ambiguousDate && source.options.csv?.dayFirst === undefined)

export const chosenSources = ({ sources }: ImportPlan): PlannedSource[] =>
  sources.filter(({ chosenLayers }) => chosenLayers.length > 0)

export const chosenLayerCount = ({ sources }: ImportPlan): number =>
  sources.reduce((count, { chosenLayers }) => count + chosenLayers.length, 0)

export const isReady = (plan: ImportPlan): boolean =>
  chosenLayerCount(plan) > 0 && !chosenSources(plan).some(hasOpenQuestion)

/** Files that each hold one layer and raise no question are added at once. */
export const needsReview = (plan: ImportPlan): boolean => {
  const pickedNames = new Set(
    plan.sources.map(({ fileName }) => fileName.split('/')[0])
  )
  return (
    !isReady(plan) ||
    chosenLayerCount(plan) > pickedNames.size ||
    plan.sources.some(
      source => source.error || source.csv || isTooLargeToStream(source)
    )
  )
}
