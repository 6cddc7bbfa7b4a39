import { z } from 'zod'

export const cameraSchema = z.object({
  lon: z.number(),
  lat: z.number().min(-90).max(90),
  zoom: z.number().min(0).max(22),
  pitch: z.number().min(0).max(85),
  bearing: z.number().min(0).max(360)
})

export const MAX_NAME_LENGTH = 80
export const projectNameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH)

export const projectSchema = z.object({
  /** Names the folder, on this device alone. */
  id: z.uuid(),
  /** Shared by every copy that can be merged with this one. */
  lineageId: z.uuid(),
  /** Signs this copy's edits; new on every duplicate and restore. */
  replicaId: z.uuid(),
  name: projectNameSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** `world`, `none`, or the id of a tile layer. */
  basemap: z.string(),
  camera: cameraSchema,
  /** In draw order, bottom first. */
  layerIds: z.array(z.uuid())
})

export type Project = z.infer<typeof projectSchema>

export interface ProjectSummary extends Pick<
  Project,
  'id' | 'name' | 'updatedAt'
> {
  layerCount: number
  /** Edits that no package or export has taken off the device. */
  unsentEdits: number
  /** Why the project cannot be opened, if it cannot. */
  fault: 'damaged' | 'newer' | null
}
