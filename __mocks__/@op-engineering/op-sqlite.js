// Real SQLite behind op-sqlite's interface. Its own Node back end binds every number as a double
// and gives Buffers; this one binds and returns values as the C++ bridge does.
const path = require('node:path')

const Sqlite = require('better-sqlite3')

const { phone } = require('/tests/phone')

const bound = value => {
  if (ArrayBuffer.isView(value))
    return Buffer.from(value.buffer, value.byteOffset, value.byteLength)
  if (typeof value === 'boolean') return BigInt(value)
  return typeof value === 'number' && (value | 0) === value
    ? BigInt(value)
    : (value ?? null)
}

const returned = value =>
  ArrayBuffer.isView(value) ? new Uint8Array(value).buffer : value

const execute = (db, sql, params) => {
  const statement = db.prepare(sql)
  const values = params.map(bound)
  // better-sqlite3 takes `?1` for a named parameter.
  const bindings = /\?\d/.test(sql.replace(/'[^']*'/g, ''))
    ? Object.fromEntries(values.map((value, index) => [index + 1, value]))
    : values
  if (!statement.reader) {
    statement.run(bindings)
    return { rawRows: [], columnNames: [] }
  }
  return {
    rawRows: Array.from(statement.raw().all(bindings), row =>
      Array.from(row, returned)
    ),
    columnNames: statement.columns().map(column => column.name)
  }
}

exports.open = ({ name, location, failOnCreate = false }) => {
  const db = new Sqlite(path.join(location, name), {
    fileMustExist: failOnCreate,
    timeout: 0
  })
  // A phone's SQLite has neither of these defaults of better-sqlite3.
  db.unsafeMode(true)
  db.pragma('foreign_keys = OFF')
  let isKilled = false
  const forget = phone.onPowerOff(() => {
    isKilled = true
    db.close()
  })

  const executeSync = (sql, params = []) => {
    try {
      return execute(db, sql, params)
    } catch (error) {
      throw new Error(`[op-sqlite] ${error.message}`, { cause: error })
    }
  }
  return {
    executeSync,
    // What a killed app left under way never goes on.
    executeRaw: async (sql, params) =>
      isKilled ? new Promise(() => undefined) : executeSync(sql, params),
    // Statements here run to their end on the calling thread.
    interrupt: () => undefined,
    close: () => {
      forget()
      db.close()
    }
  }
}
