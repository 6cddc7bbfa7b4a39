"""One statement on PostGIS. When its task is cancelled, psycopg cancels the query."""

import re
from typing import Any

import psycopg
import shapely
from fastapi import HTTPException

from gismap_engine.sql.result import Result
from gismap_engine.sql.statements import QUERY_WORDS, first_word, read_only_refusal

type Connection = psycopg.AsyncConnection[tuple[Any, ...]]
type Cursor = psycopg.AsyncCursor[tuple[Any, ...]]

BATCH_ROWS = 2000
READ_ONLY_OPTION = "-c default_transaction_read_only=on"
# Before version 16, PostgreSQL does not check a reset of transaction_read_only, and no
# rollback moves a sequence back. These can reset it, or run or spell other SQL.
WAYS_OUT = re.compile(
    r'\b(set_config|query_to_xml\w*|ts_stat|ts_rewrite|dblink\w*)\b|\bu&"',
    re.IGNORECASE,
)
MAY_WRITE = re.compile(r"\b(insert|update|delete|merge|into)\b", re.IGNORECASE)


def to_ewkt(hex_ewkb: str | None) -> str | None:
    if hex_ewkb is None:
        return None
    try:
        geometry = shapely.from_wkb(hex_ewkb)
    except (NotImplementedError, shapely.errors.GEOSException):
        # Curves and surfaces, which Shapely does not read, stay as they came.
        return hex_ewkb
    srid = shapely.get_srid(geometry)
    text = shapely.to_wkt(geometry, rounding_precision=-1)
    return f"SRID={srid};{text}" if srid else str(text)


async def read_rows(connection: Connection, cursor: Cursor) -> Result:
    result = Result()
    if cursor.description is None:
        result.columns = [{"name": "result", "type": "text"}]
        result.add([[cursor.statusmessage]])
        return result

    found = await connection.execute(
        "SELECT oid, replace(typname, 'geography', 'geometry') FROM pg_catalog.pg_type"
        " WHERE oid = ANY(%s)",
        [[column.type_code for column in cursor.description]],
    )
    names = {oid: name for oid, name in await found.fetchall()}
    result.columns = [
        {"name": column.name, "type": names.get(column.type_code, "text")}
        for column in cursor.description
    ]
    spatial = [column["type"] == "geometry" for column in result.columns]
    while not result.truncated and (rows := await cursor.fetchmany(BATCH_ROWS)):
        result.add(
            (to_ewkt(cell) if spatial[at] else cell for at, cell in enumerate(row))
            for row in rows
        )
    return result


async def execute(connection: Connection, sql: str, read_only: bool) -> Result:
    """Both ways use the extended protocol, which refuses a second statement."""
    if first_word(sql) in QUERY_WORDS and (read_only or not MAY_WRITE.search(sql)):
        # The server's cursor keeps a huge result out of this process.
        async with connection.cursor("answer") as cursor:
            await cursor.execute(sql)
            return await read_rows(connection, cursor)
    return await read_rows(connection, await connection.execute(sql, prepare=True))


async def connect(address: str, read_only: bool) -> Connection:
    own = psycopg.conninfo.conninfo_to_dict(address).get("options") or ""
    options = f"{own} -c timezone=UTC {READ_ONLY_OPTION if read_only else ''}"
    try:
        return await psycopg.AsyncConnection.connect(
            address, options=options, connect_timeout=10, client_encoding="utf8"
        )
    except psycopg.OperationalError as error:
        raise HTTPException(502, f"PostGIS cannot be reached: {error}") from error


async def check_nothing_written(connection: Connection) -> None:
    """What a function wrote after a reset is rolled back. This says so."""
    written = await connection.execute("SELECT pg_catalog.txid_current_if_assigned()")
    if await written.fetchone() != (None,):
        raise read_only_refusal()


async def run_on_postgis(address: str, sql: str, read_only: bool) -> Result:
    if read_only and WAYS_OUT.search(sql):
        raise read_only_refusal()
    connection = await connect(address, read_only)
    try:
        # After its first query, a transaction can no longer be made writable.
        await connection.execute("SELECT 1")
        result = await execute(connection, sql, read_only)
        await (check_nothing_written(connection) if read_only else connection.commit())
        return result
    except psycopg.Error as error:
        raise HTTPException(400, error.diag.message_primary or str(error)) from error
    finally:
        await connection.close()
