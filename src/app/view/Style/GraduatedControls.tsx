import type { ReactElement } from 'react'

import {
  MAX_CLASSES,
  METHODS,
  MIN_CLASSES,
  type Style
} from '/app/domain/styling/models/Style'
import { withBreak, withClasses } from '/app/domain/styling/services/classify'
import { readDistribution } from '/app/domain/styling/services/fieldValues'
import { useLayerQuery } from '/app/view/data'
import { t } from '/locales/translate'
import { Notice } from '/ui/Notice'
import { NumberField } from '/ui/NumberField'
import { Segmented } from '/ui/Segmented'
import { Slider } from '/ui/Slider'

import { BreaksEditor } from './BreaksEditor'
import { ClassList } from './ClassList'
import { type EditorProps, FieldChoice, StyleColor } from './controls'
import { RampChoice } from './RampChoice'

export const GraduatedControls = ({ editor }: EditorProps): ReactElement => {
  const { layer, style, set, refit } = editor
  const field = layer.table.fields.find(({ id }) => id === style.field)
  const query = useLayerQuery(layer, ['distribution', field?.id], async () =>
    field ? readDistribution(layer, field) : null
  )
  const distribution = query.isPlaceholderData ? undefined : query.data
  if (!field) return <FieldChoice editor={editor} />

  const reclassify = (changes: Partial<Style>): void =>
    distribution === undefined
      ? refit(changes)
      : set(
          withClasses({ ...style, ...changes }, distribution),
          Object.keys(changes).join()
        )
  const moveBreak = (index: number, value: number | null): void => {
    const moved = value === null ? null : withBreak(style, index, value)
    if (moved) set(moved, `break-${index}`)
  }
  const made = style.breaks.length - 1
  const breakField = (index: number, label: string): ReactElement => (
    <NumberField
      label={label}
      value={style.breaks[index] ?? null}
      min={style.breaks[index - 1]}
      max={style.breaks[index + 1]}
      onChange={value => moveBreak(index, value)}
    />
  )

  return (
    <>
      <FieldChoice editor={editor} />
      <Segmented
        label={t('styling.method')}
        value={style.method}
        options={METHODS.filter(method => method !== 'manual').map(value => ({
          value,
          label: t(`styling.methods.${value}`)
        }))}
        onChange={method => reclassify({ method })}
      />
      <Slider
        label={t('styling.classes')}
        min={MIN_CLASSES}
        max={MAX_CLASSES}
        value={style.classes}
        onChange={classes => reclassify({ classes })}
      />
      {made < style.classes && (
        <Notice
          message={
            made < 1
              ? t('styling.noNumbers')
              : t('styling.fewerClasses', { count: made })
          }
        />
      )}
      {distribution && made > 1 && (
        <BreaksEditor
          distribution={distribution}
          style={style}
          onMove={moveBreak}
        />
      )}
      {layer.table.geometryFamily !== 'polygon' && (
        <Segmented
          label={t('styling.varies')}
          value={style.varies}
          options={[
            { value: 'color', label: t('styling.byColor') },
            { value: 'size', label: t('styling.bySize') }
          ]}
          onChange={varies => set({ varies })}
        />
      )}
      {style.varies === 'size' ? (
        <StyleColor editor={editor} name="color" label={t('styling.color')} />
      ) : (
        <RampChoice editor={editor} />
      )}
      {made > 0 && (
        <ClassList
          editor={editor}
          renderDetails={index => (
            <>
              {index > 0 && breakField(index, t('styling.from'))}
              {index < made - 1 && breakField(index + 1, t('styling.below'))}
            </>
          )}
        />
      )}
    </>
  )
}
