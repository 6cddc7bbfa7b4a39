import { IncomingFiles } from '/app/view/AddData/IncomingFiles'
import type { NamedFile } from '/libs/files/types'

import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface FilesPanels {
  /** With `madeProject`, the project exists only for these files, and goes if they add nothing. */
  addData: { picked?: NamedFile[]; madeProject?: boolean }
}

export interface FilesScreens {
  export: { projectId: string; layerId?: string; filterSql?: string }
}

export const filesRoutes: Routes<FilesPanels, FilesScreens> = {
  panels: {
    addData: lazyView(() => import('/app/view/AddData'), 'AddDataPanel')
  },
  screens: {
    export: lazyView(() => import('/app/view/Export'), 'ExportScreen')
  },
  appCompanions: [IncomingFiles]
}
