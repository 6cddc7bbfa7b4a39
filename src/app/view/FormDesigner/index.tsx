import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'

import {
  addPlannedField,
  addSection
} from '/app/domain/collecting/services/designForm'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLayer } from '/app/view/data'
import { goBack } from '/app/view/navigation'
import { NewFieldDialog } from '/app/view/NewLayer/NewFieldDialog'
import type { CollectingScreens } from '/app/view/routes/collecting'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { askText } from '/ui/Dialog/prompts'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'
import { Segmented } from '/ui/Segmented'
import { toast, toastError } from '/ui/Toast'

import { FormPreview } from './FormPreview'
import { ItemList } from './ItemList'
import { PositionRules } from './PositionRules'
import { VisitTables } from './VisitTables'

const TABS = ['design', 'preview'] as const

/** The end of a long form is out of sight. */
const sayAdded = (name: string): void =>
  toast(t('collecting.designer.added', { name }))

const askForSection = async (layer: FeatureLayer): Promise<void> => {
  const label = await askText({
    title: t('collecting.designer.addSection'),
    label: t('collecting.designer.sectionTitle'),
    action: t('common.add')
  })
  if (!label) return
  await addSection(layer, label)
  sayAdded(label)
}

/** Every change is stored as it is made. */
export const FormDesignerScreen = ({
  projectId,
  layerId
}: CollectingScreens['formDesigner']): ReactElement => {
  const layer = useLayer(projectId, layerId)
  const [tab, setTab] = useState<(typeof TABS)[number]>('design')
  const [isAdding, setAdding] = useState(false)
  const designed = tab === 'design' && layer

  return (
    <Screen
      title={t('collecting.designer.title')}
      subtitle={layer?.name}
      onBack={goBack}
      footer={
        designed && (
          <>
            <Button
              grow
              variant="secondary"
              label={t('collecting.designer.addSection')}
              onPress={() => void askForSection(designed).catch(toastError)}
            />
            <Button
              grow
              icon={Plus}
              label={t('collecting.designer.addField')}
              onPress={() => setAdding(true)}
            />
          </>
        )
      }
    >
      <Segmented
        tabs
        label={t('collecting.designer.title')}
        options={TABS.map(value => ({
          value,
          label: t(`collecting.designer.tabs.${value}`)
        }))}
        value={tab}
        onChange={setTab}
      />
      {!layer && <Progress />}
      {layer && !designed && <FormPreview source={layer.table} />}
      {designed && (
        <>
          <ItemList layer={designed} />
          {designed.table.geometryFamily !== 'none' && (
            <PositionRules layer={designed} />
          )}
          {!designed.table.parentLayerId && <VisitTables layer={designed} />}
          {isAdding && (
            <NewFieldDialog
              others={designed.table.fields}
              onAdd={plan =>
                void addPlannedField(designed, plan).then(
                  () => sayAdded(plan.name),
                  toastError
                )
              }
              onClose={() => setAdding(false)}
            />
          )}
        </>
      )}
    </Screen>
  )
}
