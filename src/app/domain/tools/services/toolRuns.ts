import { projectItems } from '/app/domain/projects/services/projectItems'
import { type ToolRun, toolRunSchema } from '/app/domain/tools/models/ToolRun'
import { t } from '/locales/translate'

const RUNS_KEPT = 20

const stored = projectItems('toolRun', toolRunSchema)
const atWork = new Set<string>()

/** A run that is stored as unfinished, and is not at work, ended with the app. */
const settled = (run: ToolRun): ToolRun =>
  run.status === 'running' && !atWork.has(run.id)
    ? { ...run, status: 'failed', error: t('tools.errors.interrupted') }
    : run

export const toolRuns: typeof stored = {
  ...stored,
  list: async projectId => (await stored.list(projectId)).map(settled)
}

export const recordStart = async (
  projectId: string,
  run: ToolRun
): Promise<void> => {
  atWork.add(run.id)
  await stored.save(projectId, run)
  for (const { id } of (await stored.list(projectId)).slice(0, -RUNS_KEPT))
    await stored.remove(projectId, id)
}

export const recordEnd = (projectId: string, run: ToolRun): Promise<void> =>
  stored.save(projectId, run).finally(() => atWork.delete(run.id))
