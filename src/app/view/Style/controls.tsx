import type { ReactElement } from 'react'

import { MAX_ZOOM, type Style } from '/app/domain/styling/models/Style'
import { fieldsFor } from '/app/domain/styling/services/activeStyle'
import { useViewport } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import { ColorField } from '/ui/ColorField'
import { Notice } from '/ui/Notice'
import { Section } from '/ui/Section'
import { Select } from '/ui/Select'
import { Slider } from '/ui/Slider'

import type { StyleEditor } from './useStyleEditor'

export interface EditorProps {
  editor: StyleEditor
}

type KeysOf<Value> = {
  [Key in keyof Style]-?: Style[Key] extends Value ? Key : never
}[keyof Style]

interface StyleSliderProps extends EditorProps {
  name: KeysOf<number>
  label: string
  min: number
  max: number
  step?: number
}

export const StyleSlider = ({
  editor,
  name,
  ...slider
}: StyleSliderProps): ReactElement => (
  <Slider
    {...slider}
    value={editor.style[name]}
    onChange={value => editor.set({ [name]: value })}
  />
)

export const StyleColor = ({
  editor,
  name,
  label
}: EditorProps & { name: KeysOf<string>; label: string }): ReactElement => (
  <ColorField
    label={label}
    value={editor.style[name]}
    onChange={value => editor.set({ [name]: value })}
  />
)

export const ZoomRange = ({
  editor,
  name
}: EditorProps & { name: 'zoomRange' | 'labelZoomRange' }): ReactElement => {
  const [from, to] = editor.style[name]
  const zoom = Math.floor((useViewport()?.camera.zoom ?? 0) * 10) / 10

  return (
    <Section title={t('styling.zoomRange', { zoom })}>
      <Slider
        label={t('styling.fromZoom')}
        min={0}
        max={MAX_ZOOM - 1}
        value={from}
        onChange={next =>
          editor.set({ [name]: [next, Math.max(to, next + 1)] })
        }
      />
      <Slider
        label={t('styling.toZoom')}
        min={1}
        max={MAX_ZOOM}
        value={to}
        onChange={next =>
          editor.set({ [name]: [Math.min(from, next - 1), next] })
        }
      />
    </Section>
  )
}

/** The field that the renderer reads, or why there is none to choose. */
export const FieldChoice = ({
  editor: { layer, style, refit }
}: EditorProps): ReactElement => {
  const fields = fieldsFor(style.renderer, layer.table.fields).map(
    ({ id, name }) => ({ value: id, label: name })
  )
  const onChange = (field: string): void => refit({ field: field || null })

  if (style.renderer === 'heatmap') {
    return (
      <Select
        label={t('styling.weightField')}
        options={[{ value: '', label: t('common.none') }, ...fields]}
        value={style.field ?? ''}
        onChange={onChange}
      />
    )
  }
  if (fields.length === 0)
    return (
      <Notice
        message={t(
          style.renderer === 'graduated'
            ? 'styling.needsNumber'
            : 'styling.needsField'
        )}
      />
    )
  return (
    <Select
      label={t('styling.field')}
      options={fields}
      value={style.field}
      onChange={onChange}
    />
  )
}
