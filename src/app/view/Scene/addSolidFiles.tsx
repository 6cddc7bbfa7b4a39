import type { WorkControls } from '/app/domain/importing/models/ImportPlan'
import { importSolids } from '/app/domain/scene/services/importSolids'
import type { AskForCrs } from '/app/domain/scene/services/readCloud'
import { CrsDialog } from '/app/view/Crs/CrsDialog'
import type { Crs } from '/geo/types'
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
  controls: WorkControls
): ReturnType<typeof importSolids> =>
  importSolids(projectId, offered, { ...controls, askForCrs })
