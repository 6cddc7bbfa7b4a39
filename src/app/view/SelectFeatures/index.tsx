import Combine from 'lucide-react-native/icons/combine'
import Scan from 'lucide-react-native/icons/scan'
import SquareDashed from 'lucide-react-native/icons/square-dashed'
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useStyles } from '/app/theme'
import { BarHeading } from '/app/view/EditShape/BarHeading'
import { LayerGone } from '/app/view/EditShape/LayerGone'
import { makeStyles } from '/app/view/EditShape/styles'
import { UndoButtons } from '/app/view/History/UndoButtons'
import { useSavedUndo } from '/app/view/History/useSavedUndo'
import { useFeatureLayer } from '/app/view/Map/stage'
import type { EditingPanels } from '/app/view/routes/editing'
import { t } from '/locales/translate'
import { Bar } from '/ui/Bar'
import { IconButton } from '/ui/IconButton'
import { Notice } from '/ui/Notice'
import { Row } from '/ui/Stack'

import { useSelection } from './useSelection'

const SelectionBar = ({
  layer,
  firstId
}: {
  layer: FeatureLayer
  firstId?: number
}): ReactElement => {
  const styles = useStyles(makeStyles)
  const selection = useSelection(layer, firstId)
  const savedUndo = useSavedUndo(layer)
  const { count, isBusy } = selection
  const tools = [
    {
      icon: Scan,
      label: t('editing.select.inView'),
      onPress: selection.selectInView
    },
    { icon: SquareDashed, label: t('common.clear'), onPress: selection.clear },
    {
      icon: TextCursorInput,
      label: t('editing.select.setField'),
      onPress: selection.setField
    },
    {
      icon: Combine,
      label: t('editing.select.merge'),
      onPress: selection.merge
    },
    { icon: Trash, label: t('common.delete'), onPress: selection.remove }
  ]

  return (
    <Bar label={t('editing.select.title')}>
      {selection.error && <Notice tone="error" message={selection.error} />}
      <BarHeading
        title={`${t('editing.select.title')} · ${layer.name}`}
        status={
          count > 0
            ? t(
                count === 1 ? 'editing.select.tapMore' : 'editing.select.count',
                { count }
              )
            : t('editing.select.hint')
        }
        onClose={selection.close}
      >
        <UndoButtons {...savedUndo} />
      </BarHeading>
      <Row gap="none" style={styles.tools}>
        {tools.map(tool => (
          <IconButton key={tool.label} captioned disabled={isBusy} {...tool} />
        ))}
      </Row>
    </Bar>
  )
}

export const SelectFeaturesPanel = ({
  layerId,
  firstId
}: EditingPanels['selectFeatures']): ReactElement => {
  const layer = useFeatureLayer(layerId)
  return layer ? (
    <SelectionBar layer={layer} firstId={firstId} />
  ) : (
    <LayerGone title={t('editing.select.title')} />
  )
}
