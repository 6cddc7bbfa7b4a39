import { createQueue, type Queue } from '/libs/async/queue'

import { explainStorageError } from './storageError'

const queues = new Map<string, Queue>()

const inTurn = <Result>(
  key: string,
  work: () => Promise<Result>
): Promise<Result> => {
  const queue = queues.get(key) ?? createQueue()
  queues.set(key, queue)
  return queue(work).catch(explainStorageError)
}

/** Every write to a layer's file takes its turn here, so that none lands in a file that a merge replaced. */
export const inLayerTurn = <Result>(
  { projectId, id }: { projectId: string; id: string },
  work: () => Promise<Result>
): Promise<Result> => inTurn(`${projectId}/${id}`, work)

/** For work that adds, replaces, copies or deletes a project's files. Take it before a layer's turn. */
export const inProjectTurn = <Result>(
  projectId: string,
  work: () => Promise<Result>
): Promise<Result> => inTurn(projectId, work)

/** Holds the project and these layers still, for a switch to other files. */
export const inTurnOfAll = <Result>(
  projectId: string,
  layerIds: string[],
  work: () => Promise<Result>
): Promise<Result> =>
  inProjectTurn(
    projectId,
    [...new Set(layerIds)].reduce(
      (inner, id) => () => inLayerTurn({ projectId, id }, inner),
      work
    )
  )
