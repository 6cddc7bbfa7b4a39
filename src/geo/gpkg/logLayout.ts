/** The app's own tables in a layer file. docs/storage-format.md describes them. */
export const STATE_TABLE = 'gismap_state'
/** The layer's own logged values: its form and its fields. */
export const VALUES_TABLE = 'gismap_values'
/** `fid`, `key`, `observation` (JSON), `photos` (JSON) and `parent`, for features that have any. */
export const RECORDS_TABLE = 'gismap_records'
/** Deleted features, with the columns of the feature table. */
export const DELETED_TABLE = 'gismap_deleted'
export const EDITS_TABLE = 'gismap_edits'
export const CHANGES_TABLE = 'gismap_changes'
export const UNDO_TABLE = 'gismap_undo'
export const DRAFTS_TABLE = 'gismap_drafts'

/** A condition on the feature table: changed on any device since the layer was made or imported. */
export const EDITED_SQL = `fid IN (SELECT fid FROM ${CHANGES_TABLE})`

/** The edits made here that no package or export has taken off the device. */
export const UNSENT_REVISIONS_SQL = `SELECT revision FROM ${EDITS_TABLE}
  WHERE is_local AND revision > (SELECT sent_revision FROM ${STATE_TABLE})`
