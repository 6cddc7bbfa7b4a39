import {
  hasSeen,
  joinVersions,
  nextVersion
} from '/app/domain/changes/models/Versions'
import {
  choiceFor,
  type Choices,
  type Conflict,
  type LayerMerge,
  type MergePreview
} from '/app/domain/exchange/models/Merge'
import {
  isPresent,
  type LayerRecord
} from '/app/domain/layers/models/LayerRecord'

/** What copies of a project share. Visibility, opacity, order and filter are each user's own. */
const SHARED = ['name', 'style'] as const
type Shared = (typeof SHARED)[number]

const questionId = (layerId: string, item: string): string =>
  `${layerId}/layer/${item}`

const compare = (
  key: Shared,
  mine: LayerRecord,
  theirs: LayerRecord
): 'mine' | 'theirs' | 'conflict' => {
  if (JSON.stringify(mine[key]) === JSON.stringify(theirs[key])) return 'mine'
  const iSaw = hasSeen(mine.versions[key], theirs.versions[key])
  const theySaw = hasSeen(theirs.versions[key], mine.versions[key])
  if (iSaw === theySaw) return 'conflict'
  return iSaw ? 'mine' : 'theirs'
}

/** An earlier package left the layer's file out, and this one has it. */
export const gainsFile = (mine: LayerRecord, arrived: LayerRecord): boolean =>
  mine.source.status === 'error' &&
  !mine.source.cachedPath &&
  arrived.source.cachedPath !== null

export const previewRecord = (
  mine: LayerRecord,
  theirs: LayerRecord
): Pick<MergePreview, 'notes' | 'conflicts'> => {
  const keysWith = (verdict: string): Shared[] =>
    SHARED.filter(key => compare(key, mine, theirs) === verdict)
  return {
    notes: keysWith('theirs').map(key => ({
      key: `exchange.notes.${key}`,
      values: { name: theirs.name }
    })),
    conflicts: keysWith('conflict').map(
      key =>
        ({
          id: questionId(mine.id, key),
          kind: key,
          mine: { value: mine[key] },
          theirs: { value: theirs[key] }
        }) as Conflict
    )
  }
}

/** A removed layer's file is gone for good, so neither removing nor bringing back is ever automatic. */
export const presenceConflict = (mine: LayerRecord): Conflict => ({
  id: questionId(mine.id, 'presence'),
  kind: 'layer',
  mine: { value: isPresent(mine) },
  theirs: { value: !isPresent(mine) }
})

const withShared = (
  mine: LayerRecord,
  theirs: LayerRecord,
  choices: Choices,
  replica: string
): LayerRecord =>
  SHARED.reduce((record, key) => {
    const verdict = compare(key, mine, theirs)
    const side =
      verdict === 'conflict'
        ? choiceFor(questionId(mine.id, key), choices)
        : verdict
    const seen = joinVersions(mine.versions[key], theirs.versions[key])
    return {
      ...record,
      [key]: side === 'theirs' ? theirs[key] : mine[key],
      versions: {
        ...record.versions,
        [key]: verdict === 'conflict' ? nextVersion(seen, replica) : seen
      }
    }
  }, mine)

/** A count beyond both, so that the decision wins in later merges. */
const presenceAfter = (
  mine: LayerRecord,
  theirs: LayerRecord,
  present: boolean
): number => {
  const highest = Math.max(mine.presence, theirs.presence)
  return highest % 2 === Number(present) ? highest : highest + 1
}

/** The layer's record after the merge. `arrived` is theirs as this device would store it. */
export const mergedRecord = (
  { theirs, fileId, versions, conflicts }: LayerMerge,
  mine: LayerRecord | undefined,
  {
    arrived,
    theirVersions
  }: { arrived: LayerRecord; theirVersions: LayerRecord['removedAt'] },
  choices: Choices,
  replica: string
): LayerRecord => {
  if (!mine) return arrived
  if (isPresent(mine) && isPresent(theirs)) {
    return {
      ...withShared(mine, theirs, choices, replica),
      source: gainsFile(mine, arrived) ? arrived.source : mine.source,
      fileId: fileId ?? mine.fileId,
      presence: presenceAfter(mine, theirs, true)
    }
  }

  const question = conflicts.find(({ kind }) => kind === 'layer')
  const takesTheirs = question
    ? choiceFor(question.id, choices) === 'theirs'
    : theirs.presence > mine.presence
  const present = isPresent(takesTheirs ? theirs : mine)
  return {
    ...(present && takesTheirs ? arrived : mine),
    presence: presenceAfter(mine, theirs, present),
    removedAt: present
      ? {}
      : [theirs.removedAt, theirVersions, versions ?? {}].reduce(
          joinVersions,
          mine.removedAt
        )
  }
}
