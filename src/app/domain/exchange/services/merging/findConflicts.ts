import {
  EXISTS_SLOT,
  FIELD_SLOT_PREFIX,
  GEOMETRY_SLOT,
  LAYER_ROW
} from '/app/domain/changes/models/slots'
import type { Versions } from '/app/domain/changes/models/Versions'
import { UNSEEN_SQL } from '/app/domain/exchange/services/log/copyEdits'
import { statementsOf } from '/app/domain/storage/services/sql'
import {
  CHANGES_TABLE,
  EDITS_TABLE,
  RECORDS_TABLE,
  VALUES_TABLE
} from '/geo/gpkg/logLayout'
import type { Queryable } from '/libs/database/types'

import { HEADS, isAliveSql, isDeletedSql } from './heads'

/** Both values of each slot in dispute. Slots of a feature that share an `item` are one question. */
export const CONFLICTS = 'temp.merge_conflicts'
/** The edits here that the sender had not seen. */
const UNSEEN = 'temp.merge_unseen'

const IS_FIELD = `GLOB '${FIELD_SLOT_PREFIX}*'`
const fieldIdOf = (slot: string): string =>
  `substr(${slot}, ${FIELD_SLOT_PREFIX.length + 1})`

const lastUnseenOfFeature = (where: string): string =>
  `(SELECT max(revision) FROM ${CHANGES_TABLE} WHERE +revision IN ${UNSEEN} AND ${where})`
const lastUnseenOfSlot = (slot: string): string =>
  `(SELECT max(revision) FROM ${UNSEEN} AS unseen
    WHERE EXISTS (SELECT 1 FROM ${CHANGES_TABLE} WHERE revision = unseen.revision AND slot = ${slot}))`
const theyDeleted = (fid: string): string =>
  `EXISTS (SELECT 1 FROM ${HEADS} WHERE slot = '${EXISTS_SLOT}' AND fid = ${fid} AND value = 0)`

/** Each gives `fid`, `slot`, my value, theirs, my revision as `own` (null: no conflict) and theirs. */
const RULES = {
  changedTwice: `SELECT head.fid, head.slot, own.new_value, head.value, own.revision AS own, head.revision
    FROM ${HEADS} AS head JOIN ${CHANGES_TABLE} AS own
      ON own.revision = head.own_revision AND own.slot = head.slot AND own.fid = head.fid
    WHERE head.own_revision IN ${UNSEEN} AND own.new_value IS NOT head.value
      AND NOT (${isDeletedSql('head.fid')} AND ${theyDeleted('head.fid')})`,

  theyDeletedWhatIEdited: `SELECT fid, slot, 1, 0, ${lastUnseenOfFeature('fid = head.fid')} AS own, revision
    FROM ${HEADS} AS head WHERE slot = '${EXISTS_SLOT}' AND value = 0 AND ${isAliveSql('fid')}`,

  theyEditedWhatIDeleted: `SELECT fid, '${EXISTS_SLOT}', 0, 1,
      ${lastUnseenOfFeature(`fid = head.fid AND +slot = '${EXISTS_SLOT}'`)} AS own, max(revision)
    FROM ${HEADS} AS head WHERE ${isDeletedSql('fid')} AND NOT ${theyDeleted('head.fid')} GROUP BY fid`,

  theyDeletedAFieldIFilled: `SELECT fid, head.slot, field.value, head.value,
      ${lastUnseenOfSlot(fieldIdOf('head.slot'))} AS own, revision
    FROM ${HEADS} AS head JOIN ${VALUES_TABLE} AS field ON field.slot = head.slot
    WHERE head.slot ${IS_FIELD} AND head.value ->> 'isDeleted' AND NOT field.value ->> 'isDeleted'`,

  theyFilledAFieldIDeleted: `SELECT ${LAYER_ROW}, field.slot, field.value,
      json_set(field.value, '$.isDeleted', json('false')), ${lastUnseenOfSlot('field.slot')} AS own, max(head.revision)
    FROM ${VALUES_TABLE} AS field JOIN ${HEADS} AS head ON head.slot = ${fieldIdOf('field.slot')}
    WHERE field.slot ${IS_FIELD} AND field.value ->> 'isDeleted'
      AND NOT EXISTS (SELECT 1 FROM ${HEADS} WHERE slot = field.slot AND value ->> 'isDeleted')
    GROUP BY field.slot`
}

/** A position's accuracy and time go with whichever position is chosen, even if only one side changed them. */
const OBSERVATIONS_FOLLOW_SHAPES = `INSERT OR REPLACE INTO ${CONFLICTS}
  SELECT fid, 'observation', (SELECT observation FROM ${RECORDS_TABLE} WHERE fid = shape.fid), (
      SELECT new_value FROM ${CHANGES_TABLE} JOIN ${EDITS_TABLE} USING (revision)
      WHERE fid = shape.fid AND +slot = 'observation' AND revision NOT IN ${UNSEEN}
      ORDER BY seq DESC, replica DESC LIMIT 1
    ), own_revision, revision, slot, NULL
  FROM ${CONFLICTS} AS shape WHERE slot = '${GEOMETRY_SLOT}'`

/** Run it once the heads are found, and before they are applied. */
export const findConflicts = (
  tx: Queryable,
  base: number,
  theirVersions: Versions
): Promise<void> =>
  tx.batch([
    { sql: `CREATE TABLE ${UNSEEN} (revision INTEGER PRIMARY KEY)` },
    {
      sql: `INSERT INTO ${UNSEEN} SELECT revision FROM ${EDITS_TABLE} WHERE revision <= ${base} AND ${UNSEEN_SQL}`,
      params: [JSON.stringify(theirVersions)]
    },
    ...statementsOf([
      `CREATE TABLE ${CONFLICTS} (fid INTEGER, slot TEXT, mine BLOB, theirs BLOB, own_revision INTEGER,
        revision INTEGER, item TEXT, choice TEXT, PRIMARY KEY (fid, slot))`,
      ...Object.values(RULES).map(
        rule =>
          `INSERT OR IGNORE INTO ${CONFLICTS} SELECT *, NULL, NULL FROM (${rule}) WHERE own IS NOT NULL`
      ),
      OBSERVATIONS_FOLLOW_SHAPES,
      `DELETE FROM ${CONFLICTS} WHERE mine IS theirs`,
      `UPDATE ${CONFLICTS} SET item = iif(
        fid IN (SELECT fid FROM ${CONFLICTS} WHERE slot = '${EXISTS_SLOT}'), '${EXISTS_SLOT}', coalesce(item, slot))`,
      `DROP TABLE ${UNSEEN}`
    ])
  ])
