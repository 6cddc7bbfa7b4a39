import type { Choices, PreparedMerge } from '/app/domain/exchange/models/Merge'
import {
  commitMerge,
  discardPackage,
  listMilestones,
  type PackageContent,
  prepareMerge,
  readPackage,
  recordSent,
  restoreProject,
  writePackage
} from '/app/domain/exchange/services'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import type { NamedFile } from '/libs/files/types'

type Copy = Pick<LayerRef, 'projectId'>

export const send = async (
  { projectId }: Copy,
  content: PackageContent = { kind: 'project', withFiles: true }
): Promise<NamedFile> => {
  const written = await writePackage(projectId, content)
  await recordSent(projectId, written)
  return written.file
}

/** Since the latest milestone, or an earlier one. */
export const sendChanges = async (copy: Copy, back = 0): Promise<NamedFile> =>
  send(copy, {
    kind: 'changes',
    since: (await listMilestones(copy.projectId)).at(back)!
  })

export const open = async (file: NamedFile): Promise<string> => {
  const received = await readPackage(file)
  const { id } = await restoreProject(received)
  await discardPackage(received)
  return id
}

/** The same layer in a teammate's copy of the project. */
export const handOut = async (layer: LayerRef): Promise<LayerRef> => ({
  id: layer.id,
  projectId: await open(await send(layer))
})

export const preview = async (
  { projectId }: Copy,
  file: NamedFile
): Promise<PreparedMerge> => prepareMerge(projectId, await readPackage(file))

/** With no choices, it fails on any conflict. */
export const merge = async (
  copy: Copy,
  file: NamedFile,
  choose: (prepared: PreparedMerge) => Choices = () => ({ picks: {} })
): Promise<PreparedMerge> => {
  const prepared = await preview(copy, file)
  await commitMerge(prepared, choose(prepared))
  await discardPackage(prepared.received)
  return prepared
}
