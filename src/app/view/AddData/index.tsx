import type { ReactElement } from 'react'

import type { FilesPanels } from '/app/view/routes/files'
import { messageText, t } from '/locales/translate'
import { Bar } from '/ui/Bar'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Sheet } from '/ui/Sheet'

import { ImportReview } from './ImportReview'
import { SourceTabs } from './SourceTabs'
import { useFileImport } from './useFileImport'
import { useMadeProject } from './useMadeProject'
import { addedText } from './useShowAdded'

export const AddDataPanel = ({
  picked,
  madeProject = false
}: FilesPanels['addData']): ReactElement => {
  const fileImport = useFileImport(picked)
  const onClose = useMadeProject(madeProject)
  const { task, isCopying, plan, outcome, finish } = fileImport

  // A bar leaves the map in view for the first picture of a large file.
  if (task.running || isCopying) {
    return (
      <Bar label={t('files.addData.title')}>
        <Progress
          label={t('files.addData.reading')}
          fraction={task.progress}
          onCancel={task.running ? task.cancel : undefined}
        />
      </Bar>
    )
  }
  if (outcome) {
    return (
      <Sheet
        title={t('files.addData.title')}
        onClose={finish}
        footer={<Button grow label={t('common.done')} onPress={finish} />}
      >
        <Notice tone="success" message={addedText(outcome.layers)} />
        {[...new Set(outcome.warnings.map(messageText))].map(warning => (
          <Notice key={warning} tone="warning" message={warning} />
        ))}
      </Sheet>
    )
  }
  return plan?.sources.some(({ error }) => !error) ? (
    <ImportReview {...fileImport} plan={plan} onClose={onClose} />
  ) : (
    <SourceTabs {...fileImport} onClose={onClose} />
  )
}
