import type { Sketch, Timeline } from '/app/domain/editing/models/Sketch'
import { replaceAt } from '/geo/edits/parts'

const MOST_STEPS = 200

export const currentSketch = ({ steps, at }: Timeline): Sketch =>
  steps[at] as Sketch

const isSameWork = (a: Sketch, b: Sketch): boolean =>
  a.geometry === b.geometry && a.trace === b.trace && a.isCopy === b.isCopy

/** Adds a step and drops what could be redone. Selecting a vertex is no step of its own. */
export const record = (timeline: Timeline, next: Sketch): Timeline => {
  const { steps, at } = timeline
  const current = currentSketch(timeline)
  if (next === current) return timeline
  if (isSameWork(current, next))
    return { steps: replaceAt(steps, at, next), at }

  // The first step always stays, so that undoing everything gives back the stored shape.
  const kept = steps.slice(0, at + 1)
  if (kept.length === MOST_STEPS) kept.splice(1, 1)
  return { steps: [...kept, next], at: kept.length }
}

export const canUndoStep = ({ at }: Timeline): boolean => at > 0
export const canRedoStep = ({ steps, at }: Timeline): boolean =>
  at < steps.length - 1

export const undoStep = (timeline: Timeline): Timeline =>
  canUndoStep(timeline) ? { ...timeline, at: timeline.at - 1 } : timeline

export const redoStep = (timeline: Timeline): Timeline =>
  canRedoStep(timeline) ? { ...timeline, at: timeline.at + 1 } : timeline
