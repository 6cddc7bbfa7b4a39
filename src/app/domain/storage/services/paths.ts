export const PROJECTS_FOLDER = 'projects'

export const projectFolder = (projectId: string): string =>
  `${PROJECTS_FOLDER}/${projectId}`

export const projectFilePath = (projectId: string): string =>
  `${projectFolder(projectId)}/project.sqlite`

/** A merge gives a layer a new file, so `fileId` is not always the layer's id. */
export const layerFilePath = (projectId: string, fileId: string): string =>
  `${projectFolder(projectId)}/layers/${fileId}.gpkg`

export const photosFolder = (projectId: string): string =>
  `${projectFolder(projectId)}/photos`

export const photoPath = (projectId: string, name: string): string =>
  `${photosFolder(projectId)}/${name}`

/** Deleted with the layer. */
export const overviewFolder = (projectId: string, layerId: string): string =>
  `${projectFolder(projectId)}/overviews/${layerId}`
