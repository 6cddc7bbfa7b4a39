import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { Notice } from '/ui/Notice'
import { Select } from '/ui/Select'

import {
  type EditorProps,
  StyleColor,
  StyleSlider,
  ZoomRange
} from './controls'

const AS_STORED = -1
const DECIMALS = [0, 1, 2, 3, 4, 6]

export const LabelControls = ({ editor }: EditorProps): ReactElement => {
  const { layer, style, set } = editor
  const fields = layer.table.fields.filter(({ type }) => type !== 'binary')
  const field = fields.find(({ id }) => id === style.labelField)
  if (style.renderer === 'heatmap')
    return <Notice message={t('styling.noHeatLabels')} />

  return (
    <>
      <Select
        label={t('styling.labelField')}
        value={field?.id ?? ''}
        options={[
          { value: '', label: t('styling.noLabels') },
          ...fields.map(({ id, name }) => ({ value: id, label: name }))
        ]}
        onChange={id => set({ labelField: id || null }, id)}
      />
      {field?.type === 'number' && (
        <Select
          label={t('styling.decimals')}
          value={style.labelDecimals ?? AS_STORED}
          options={[
            { value: AS_STORED, label: t('styling.asStored') },
            ...DECIMALS.map(value => ({ value, label: String(value) }))
          ]}
          onChange={decimals =>
            set({ labelDecimals: decimals === AS_STORED ? null : decimals })
          }
        />
      )}
      {field && (
        <>
          <StyleSlider
            editor={editor}
            name="labelSize"
            label={t('styling.labelSize')}
            min={8}
            max={32}
          />
          <StyleColor
            editor={editor}
            name="labelColor"
            label={t('styling.labelColor')}
          />
          <StyleSlider
            editor={editor}
            name="labelHalo"
            label={t('styling.halo')}
            min={0}
            max={3}
            step={0.5}
          />
          <StyleColor
            editor={editor}
            name="labelHaloColor"
            label={t('styling.haloColor')}
          />
          <ZoomRange editor={editor} name="labelZoomRange" />
        </>
      )}
    </>
  )
}
