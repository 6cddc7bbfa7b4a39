import { importSolids } from '/app/domain/scene/services/importSolids'
import type { AskForCrs } from '/app/domain/scene/services/readCloud'
import { CrsDialog } from '/app/view/Crs/CrsDialog'
import type { Crs } from '/geo/types'
import type { WorkOptions } from '/libs/async/work'
import type { NamedFile } from '/libs/files/types'
import { errorText, t } from '/locales/translate'
import { ask, confirm } from '/ui/Dialog/prompts'

const askForCrs: AskForCrs = async problem => {
  const agrees = await confirm({
    title: t('files.crs.label'),
    message: errorText(problem),
    action: t('scene.chooseCrs')
  })
  if (!agrees) return null
  return ask<Crs | null>(answer => (
    <CrsDialog onChoose={answer} onClose={() => answer(null)} />
  ))
}

export const addSolidFiles = (
  projectId: string,
  offered: NamedFile[],
  controls: WorkOptions
): ReturnType<typeof importSolids> =>
  importSolids(projectId, offered, { ...controls, askForCrs })
