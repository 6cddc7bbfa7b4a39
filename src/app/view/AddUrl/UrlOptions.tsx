import type { ReactElement } from 'react'

import { USUAL_MAX_ZOOM } from '/app/domain/sources/services/discover/tileService'
import { takesMaxZoom } from '/app/domain/sources/services/urlForm'
import { urlType } from '/app/domain/sources/services/urlTypes'
import { MAX_TILE_ZOOM } from '/geo/tiles/TileSet'
import { t } from '/locales/translate'
import { NumberField } from '/ui/NumberField'
import { Switch } from '/ui/Switch'
import { TextField } from '/ui/TextField'

import type { UrlTabState } from './useUrlTab'
import { VERBATIM } from './verbatim'

export const UrlOptions = ({
  form,
  errors,
  change
}: UrlTabState): ReactElement => (
  <>
    <TextField
      {...VERBATIM}
      label={t('offline.url.headerName')}
      placeholder={t('offline.url.headerNameExample')}
      value={form.headerName}
      error={errors.headerName}
      onChangeText={headerName => change({ headerName })}
    />
    <TextField
      {...VERBATIM}
      label={t('offline.url.headerValue')}
      hint={t('offline.url.headerHint')}
      value={form.headerValue}
      error={errors.headerValue}
      onChangeText={headerValue => change({ headerValue })}
    />
    <TextField
      label={t('offline.url.name')}
      value={form.name}
      onChangeText={name => change({ name })}
    />
    {urlType(form.type).isTiles && (
      <>
        <TextField
          label={t('offline.url.attribution')}
          value={form.attribution}
          onChangeText={attribution => change({ attribution })}
        />
        {takesMaxZoom(form) && (
          <NumberField
            label={t('offline.url.maxZoom')}
            hint={t('offline.url.maxZoomHint', {
              zoom: USUAL_MAX_ZOOM[form.type === 'xyz' ? 'raster' : 'vector']
            })}
            min={0}
            max={MAX_TILE_ZOOM}
            value={form.maxZoom}
            onChange={maxZoom => change({ maxZoom })}
          />
        )}
        <Switch
          label={t('offline.url.asBasemap')}
          value={form.isBasemap}
          onChange={isBasemap => change({ isBasemap })}
        />
      </>
    )}
  </>
)
