import { useEffect, useEffectEvent, useMemo } from 'react'

import type {
  EditSession,
  Sketch,
  Timeline
} from '/app/domain/editing/models/Sketch'
import { hasWork } from '/app/domain/editing/services/draftKeeper'
import {
  deleteSelectedVertex,
  placingTarget
} from '/app/domain/editing/services/placing'
import { kindOf, runTool } from '/app/domain/editing/services/shapeTools'
import {
  canRedoStep,
  canUndoStep,
  currentSketch,
  redoStep,
  undoStep
} from '/app/domain/editing/services/timeline'
import { cancelTrace, finishTrace } from '/app/domain/editing/services/trace'
import {
  activeShape,
  selectNextVertex
} from '/app/domain/editing/services/vertexSteps'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { updateSettings, useSettings } from '/app/view/data'
import { useMap } from '/app/view/Map/stage'
import { transformFor } from '/geo/crs/transform'
import { vertexAt } from '/geo/edits/parts'
import { wgs84Extent } from '/geo/geometry/extent'
import { useShortcuts } from '/libs/shortcuts'
import { errorText, t } from '/locales/translate'
import { ask } from '/ui/Dialog/prompts'

import { type ToolChoice, ToolsDialog } from './ToolsDialog'
import { useEditorOverlay } from './useEditorOverlay'
import { useEnding } from './useEnding'
import { type Placing, usePlacing } from './usePlacing'
import { useReadout } from './useReadout'
import { useScene } from './useScene'
import { useSession } from './useSession'

type Action = () => void

export interface EditorState {
  title: string
  readout: string
  error: string | null
  placing: Placing
  /** The label of the crosshair's button; null while a position has nowhere to go. */
  placeLabel: string | null
  /** A tool's trace is being drawn, so the main button applies it and does not save. */
  isInTool: boolean
  isSaving: boolean
  snapping: boolean
  undo: Action | undefined
  redo: Action | undefined
  stepVertex: ((direction: 1 | -1) => void) | undefined
  /** A lone point has none to delete. */
  deleteVertex: Action | undefined
  toggleSnapping: Action
  openTools: Action
  finish: Action
  close: Action
}

const titleOf = (
  sketch: Sketch,
  { name }: FeatureLayer,
  isStored: boolean
): string => {
  const purpose = sketch.trace?.purpose ?? 'shape'
  if (purpose !== 'shape') return t(`editing.doing.${purpose}`)
  if (sketch.isCopy || sketch.isMoving)
    return t(sketch.isCopy ? 'editing.doing.duplicate' : 'editing.doing.move')
  if (sketch.pieces.length > 0)
    return t('editing.splitInto', { count: sketch.pieces.length + 1 })
  return `${t(isStored ? 'editing.editShape' : `editing.new.${kindOf(sketch)}`)} · ${name}`
}

/** How to begin, until the first change gives something to measure. */
const hintOf = (timeline: Timeline): 'move' | 'edit' | null => {
  const { isMoving, trace, geometry } = currentSketch(timeline)
  if (isMoving) return 'move'
  if (trace || canUndoStep(timeline)) return null
  return geometry?.type === 'Point' ? 'move' : 'edit'
}

const placeLabelOf = (sketch: Sketch): string | null => {
  const target = placingTarget(sketch)
  if (target !== 'newVertex') return target && t('editing.moveHere')
  return t(
    sketch.trace?.kind === 'point' ? 'editing.placeHere' : 'editing.addVertex'
  )
}

export const useEditor = (
  layer: FeatureLayer,
  opened: EditSession
): EditorState => {
  const map = useMap()
  const { snapping, sharedBoundaries } = useSettings()
  const controls = useSession(layer, opened)
  const { session, failure, step, travel } = controls
  const { featureId, timeline } = session
  const { crs } = layer.table
  const isStored = featureId !== null
  const sketch = currentSketch(timeline)
  const context = useMemo(
    () => ({ layer, featureId, sharedBoundaries }),
    [layer, featureId, sharedBoundaries]
  )

  const scene = useScene(context, sketch)
  const placing = usePlacing(context, sketch, scene, controls)
  const ending = useEnding(layer, session, controls)
  useEditorOverlay({ context, sketch, scene, placing, failure, step })

  // The user may have opened a feature from the table, or a draft from elsewhere on the map.
  const showShape = useEffectEvent(() => {
    const shape = sketch.geometry ?? activeShape(sketch)
    const extent = shape && scene?.isOutOfView && wgs84Extent(shape, crs)
    if (extent) map.fitBounds(extent)
  })
  const isDrawn = scene !== null
  useEffect(() => showShape(), [isDrawn])

  const isInTool = sketch.trace !== null && sketch.trace.purpose !== 'shape'
  const finish = isInTool ? () => step(finishTrace) : ending.save
  const close = isInTool ? () => step(cancelTrace) : ending.discard
  const undo = canUndoStep(timeline) ? () => travel(undoStep) : undefined
  const redo = canRedoStep(timeline) ? () => travel(redoStep) : undefined
  const deleteVertex = (): void =>
    step(now => deleteSelectedVertex(context, now))
  const toggleSnapping = (): void => updateSettings({ snapping: !snapping })
  const stepVertex = (direction: 1 | -1): void =>
    step(now => {
      const next = selectNextVertex(now, direction)
      const shape = activeShape(next)
      if (shape && next.selected)
        placing.reveal(
          transformFor(crs).toWgs84(vertexAt(shape, next.selected))
        )
      return next
    })

  useShortcuts({
    'mod+z': undo,
    'mod+shift+z': redo,
    'mod+y': redo,
    'mod+s': finish,
    enter: finish,
    escape: sketch.selected
      ? () => step(now => ({ ...now, selected: null }))
      : close,
    delete: deleteVertex,
    backspace: deleteVertex,
    a: placing.atCrosshair,
    s: toggleSnapping,
    ',': () => stepVertex(-1),
    '.': () => stepVertex(1)
  })

  const measures = useReadout(sketch, crs)
  const hint = hintOf(timeline)
  return {
    title: titleOf(sketch, layer, isStored),
    readout: hint ? t(`editing.hints.${hint}`) : measures,
    error: failure ? errorText(failure) : null,
    placing,
    placeLabel: placeLabelOf(sketch),
    isInTool,
    isSaving: controls.isEnding,
    snapping,
    undo,
    redo,
    stepVertex:
      sketch.selected && kindOf(sketch) !== 'point' ? stepVertex : undefined,
    deleteVertex:
      sketch.geometry?.type === 'Point' && !sketch.trace
        ? undefined
        : deleteVertex,
    toggleSnapping,
    finish,
    close,
    openTools: () =>
      void ask<ToolChoice>(onAnswer => (
        <ToolsDialog
          sketch={sketch}
          isStored={isStored}
          isChanged={hasWork(session)}
          onAnswer={onAnswer}
        />
      )).then(choice => {
        if (choice === 'deleteFeature') ending.deleteFeature()
        else if (choice === 'merge') ending.mergeWithOthers()
        else if (choice) step(now => runTool(choice, now, isStored))
      })
  }
}
