import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { FormState } from '/app/domain/collecting/models/FormState'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { space } from '/app/theme'
import { useParent } from '/app/view/ChildRecords/useParent'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { Sheet } from '/ui/Sheet'

import { FormFooter } from './FormFooter'
import { FormItems } from './FormItems'
import { PhotoSection } from './PhotoSection'
import { PlaceBar } from './PlaceBar'
import { PositionCard } from './PositionCard'
import { PHOTOS_ITEM, useForm } from './useForm'

export interface FormSheetProps {
  layer: FeatureLayer
  opened: FormState
  onChangeLayer?: () => void
}

export const FormSheet = ({
  layer,
  opened,
  onChangeLayer
}: FormSheetProps): ReactElement => {
  const { state, draftError, scroll, position, photos, saving, setEntry } =
    useForm(layer, opened)
  const parent = useParent(layer, state.stored?.parentKey ?? state.parentKey)
  if (position.isPlacing) return <PlaceBar position={position} />

  return (
    <Sheet
      title={
        state.stored
          ? t('collecting.form.editTitle', { name: layer.name })
          : layer.name
      }
      subtitle={
        parent?.title ??
        (layer.visible ? undefined : t('collecting.form.hidden'))
      }
      scrollRef={scroll.scrollRef}
      actions={
        onChangeLayer &&
        !state.isChanged && (
          <IconButton
            icon={ArrowLeftRight}
            label={t('collecting.collect.changeLayer')}
            onPress={onChangeLayer}
          />
        )
      }
      footer={
        <FormFooter
          saving={saving}
          photos={photos}
          offersNext={!state.stored && !state.shape && !state.parentKey}
          draftError={draftError}
        />
      }
    >
      <View
        ref={scroll.contentRef}
        collapsable={false}
        style={{ gap: space.m }}
      >
        {state.positioning && (
          <PositionCard
            position={position}
            isNeeded={saving.wasTried && !layer.table.form?.positionOptional}
          />
        )}
        <FormItems
          key={state.draftId}
          source={layer.table}
          entries={state.entries}
          stored={state.stored?.props}
          showsAllErrors={saving.wasTried}
          onChange={setEntry}
          register={scroll.register}
        />
        <View ref={scroll.register(PHOTOS_ITEM)} collapsable={false}>
          <PhotoSection projectId={layer.projectId} photos={photos} />
        </View>
      </View>
    </Sheet>
  )
}
