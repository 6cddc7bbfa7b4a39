"""`POST /sql/{engine}`. The databases' addresses are settings: no request names one."""

import asyncio
from collections.abc import Coroutine
from typing import Literal

from fastapi import APIRouter, HTTPException, Request, Response
from pydantic import BaseModel, Field

from gismap_engine.settings import Settings
from gismap_engine.sql.postgis import run_on_postgis
from gismap_engine.sql.result import Result
from gismap_engine.sql.statements import check_reads
from gismap_engine.sql.trino import run_on_trino

RUNNERS = {"postgis": run_on_postgis, "trino": run_on_trino}


class SqlCall(BaseModel):
    # The database would read only as far as a NUL.
    sql: str = Field(min_length=1, max_length=1_000_000, pattern=r"^[^\x00]*$")
    read_only: bool = Field(True, alias="readOnly", strict=True)


async def while_connected(
    request: Request, work: Coroutine[None, None, Result]
) -> Result:
    """Cancels `work` if the caller hangs up, the one message that can still come."""
    query = asyncio.create_task(work)
    hang_up = asyncio.ensure_future(request.receive())
    await asyncio.wait([query, hang_up], return_when=asyncio.FIRST_COMPLETED)
    hang_up.cancel()
    if query.cancel():
        await asyncio.gather(query, return_exceptions=True)
        raise HTTPException(499, "Cancelled")
    return query.result()


def sql_routes(settings: Settings) -> APIRouter:
    router = APIRouter()

    @router.post("/sql/{engine}")
    async def run_sql(
        engine: Literal["postgis", "trino"], call: SqlCall, request: Request
    ) -> Response:
        address = getattr(settings, engine)
        if not address:
            variable = f"GISMAP_{engine.upper()}"
            raise HTTPException(404, f"The server was started without {variable}")
        if call.read_only:
            check_reads(call.sql)
        work = RUNNERS[engine](address, call.sql, call.read_only)
        result = await while_connected(request, work)
        return Response(result.to_json(), media_type="application/json")

    return router
