import { isPackage } from '/app/domain/exchange/services/isPackage'
import type { Layer } from '/app/domain/layers/models/Layer'
import { importRasters } from '/app/domain/rasters/services/importRasters'
import {
  importTileArchive,
  isTileArchive
} from '/app/domain/sources/services/importTileArchive'
import { openScreen } from '/app/view/navigation'
import { addSolidFiles } from '/app/view/Scene/addSolidFiles'
import type { Message } from '/errors/UserError'
import type { WorkOptions } from '/libs/async/work'
import type { NamedFile } from '/libs/files/types'

interface LayerHandler {
  accepts: (file: NamedFile) => Promise<boolean>
  add: (
    projectId: string,
    file: NamedFile,
    controls: WorkOptions
  ) => Promise<Layer>
}

/** Adds the layers that it finds among the files, and gives back the files that are not theirs. */
type GroupHandler = (
  projectId: string,
  offered: NamedFile[],
  controls: WorkOptions
) => Promise<{ layers: Layer[]; rest: NamedFile[]; warnings?: Message[] }>

interface ProjectHandler {
  accepts: (file: NamedFile) => Promise<boolean>
  /** Shows its own screen, and owns the staged file from then on. */
  open: (file: NamedFile) => void | Promise<void>
}

/** For layers that are made of several files. They are offered after unzipping, before `layerHandlers`. */
export const groupHandlers: GroupHandler[] = [importRasters, addSolidFiles]

/** Files that become a layer without the vector readers. They are offered after unzipping. */
export const layerHandlers: LayerHandler[] = [
  { accepts: isTileArchive, add: importTileArchive }
]

/** Files that are a whole project. They are offered first, as they were picked. */
const projectHandlers: ProjectHandler[] = [
  { accepts: isPackage, open: file => openScreen('openPackage', { file }) }
]

/** Hands each file to the first handler that accepts it, and gives the files that none did. */
export const offerFiles = async <Handler extends Pick<LayerHandler, 'accepts'>>(
  handlers: Handler[],
  offered: NamedFile[],
  handle: (handler: Handler, file: NamedFile) => unknown
): Promise<NamedFile[]> => {
  const left: NamedFile[] = []
  const offers = await Promise.all(
    offered.map(async file => ({
      file,
      answers: await Promise.all(handlers.map(({ accepts }) => accepts(file)))
    }))
  )
  for (const { file, answers } of offers) {
    const handler = handlers[answers.indexOf(true)]
    if (handler) await handle(handler, file)
    else left.push(file)
  }
  return left
}

export const openProjectFiles = (picked: NamedFile[]): Promise<NamedFile[]> =>
  offerFiles(projectHandlers, picked, ({ open }, file) => open(file))
