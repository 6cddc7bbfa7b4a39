import type { ReactElement } from 'react'

import type { ImportPlan } from '/app/domain/importing/models/ImportPlan'
import { changeSource } from '/app/domain/importing/services/plan'
import {
  chosenLayerCount,
  isReady
} from '/app/domain/importing/services/questions'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Sheet } from '/ui/Sheet'

import { ImportErrors } from './ImportErrors'
import { SourceReview } from './SourceReview'
import type { FileImport } from './useFileImport'

export const ImportReview = ({
  plan,
  task,
  previewTask,
  setPlan,
  preview,
  pick,
  add,
  onClose
}: FileImport & { plan: ImportPlan; onClose: () => void }): ReactElement => (
  <Sheet
    size="full"
    onClose={onClose}
    title={t('files.addData.title')}
    footer={
      <>
        <Button
          grow
          variant="secondary"
          label={t('files.addData.chooseOthers')}
          onPress={pick}
        />
        <Button
          grow
          label={t('files.addData.add', { count: chosenLayerCount(plan) })}
          disabled={!isReady(plan)}
          busy={previewTask.running}
          onPress={add}
        />
      </>
    }
  >
    <ImportErrors error={task.error ?? previewTask.error} plan={plan} />
    {plan.sources
      .filter(({ error }) => !error)
      .map(source => (
        <SourceReview
          key={source.fileName}
          source={source}
          isOnly={plan.sources.length === 1}
          onChange={values =>
            setPlan(changeSource(plan, source.fileName, () => values))
          }
          onPreview={options => preview(source.fileName, options)}
        />
      ))}
  </Sheet>
)
