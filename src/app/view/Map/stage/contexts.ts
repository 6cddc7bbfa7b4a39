import { type Context, createContext, use } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import type { Project } from '/app/domain/projects/models/Project'

import type { Stage } from './createStage'

export interface OpenProject {
  project: Project
  /** In draw order, bottom first. */
  layers: Layer[]
}

export const StageContext = createContext<Stage | null>(null)
export const OpenProjectContext = createContext<OpenProject | null>(null)

const useProvided = <Value>(context: Context<Value | null>): Value => {
  const value = use(context)
  if (!value) throw new Error('This works only inside the Map screen')
  return value
}

export const useStage = (): Stage => useProvided(StageContext)
export const useOpenProject = (): OpenProject => useProvided(OpenProjectContext)
