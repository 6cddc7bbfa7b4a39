import type { NamedFile } from '/libs/files/types'

import type { Routes } from './types'

export interface FilesPanels {
  addData: { picked?: NamedFile[] }
}

export interface FilesScreens {
  export: { projectId: string; layerId?: string; filterSql?: string }
}

export const filesRoutes: Routes<FilesPanels, FilesScreens> = {}
