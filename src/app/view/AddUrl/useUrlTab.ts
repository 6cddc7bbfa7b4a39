import { useState } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import { updateProject } from '/app/domain/projects/services'
import type { LayerOffer } from '/app/domain/sources/models/UrlType'
import {
  addUrlLayer,
  discoverLayers
} from '/app/domain/sources/services/addUrlLayer'
import {
  checkUrlForm,
  EMPTY_URL_FORM,
  type UrlForm,
  type UrlFormErrors
} from '/app/domain/sources/services/urlForm'
import { guessUrlType, urlType } from '/app/domain/sources/services/urlTypes'
import { type Task, type TaskControls, useTask } from '/app/view/data/useTask'
import { useViewport } from '/app/view/Map/stage'

export interface UrlTabState {
  form: UrlForm
  errors: UrlFormErrors
  change: (values: Partial<UrlForm>) => void
  /** Set when the address offers several layers. */
  offers: LayerOffer[] | null
  offer: LayerOffer | null
  choose: (offer: LayerOffer) => void
  task: Task
  submit: () => void
}

export const useUrlTab = (
  projectId: string,
  onAdded: (layer: Layer) => void
): UrlTabState => {
  const [form, setForm] = useState(EMPTY_URL_FORM)
  const [errors, setErrors] = useState<UrlFormErrors>({})
  const [choice, setChoice] = useState<{
    offers: LayerOffer[]
    offer: LayerOffer | null
  } | null>(null)
  const near = useViewport()?.camera ?? { lon: 0, lat: 0, zoom: 0 }
  const task = useTask()

  const change = (values: Partial<UrlForm>): void => {
    const guess =
      values.address === undefined ? null : guessUrlType(values.address)
    setForm(now => ({ ...now, ...values, ...(guess && { type: guess }) }))
    setErrors({})
    task.clearError()
    if ('address' in values || 'type' in values) setChoice(null)
  }

  const add = async (controls: TaskControls): Promise<void> => {
    const checked = checkUrlForm(form)
    if ('errors' in checked) return setErrors(checked.errors)
    const request = { ...checked, near, ...controls }

    const offers = choice?.offer
      ? [choice.offer]
      : await discoverLayers(form.type, request)
    const [offer] = offers
    if (!offer || offers.length > 1) return setChoice({ offers, offer: null })
    const layer = await addUrlLayer(projectId, request, offer, form)
    if (form.isBasemap && urlType(form.type).isTiles)
      await updateProject(projectId, { basemap: layer.id })
    onAdded(layer)
  }

  return {
    form,
    errors,
    change,
    offers: choice?.offers ?? null,
    offer: choice?.offer ?? null,
    choose: offer => setChoice(now => now && { ...now, offer }),
    task,
    submit: () => void task.run(add)
  }
}
