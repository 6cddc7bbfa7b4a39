"""One statement on Trino, through its HTTP protocol, which a task can leave at once."""

from contextlib import suppress

import httpx
from fastapi import HTTPException

from gismap_engine.sql.result import Result

TRANSACTION = "X-Trino-Transaction-Id"
# Each poll returns within seconds, however long the query takes.
POLL_TIMEOUT_S = 60


def client_for(address: str) -> httpx.AsyncClient:
    """From `http[s]://user[:password]@host:port[/catalog[/schema]]`."""
    url = httpx.URL(address)
    place = filter(None, url.path.split("/"))
    return httpx.AsyncClient(
        base_url=url.copy_with(path="/", userinfo=b""),
        auth=(url.username, url.password) if url.password else None,
        headers={
            "X-Trino-User": url.username or "gismap",
            "X-Trino-Time-Zone": "UTC",
            TRANSACTION: "NONE",
            **dict(zip(("X-Trino-Catalog", "X-Trino-Schema"), place, strict=False)),
        },
        timeout=POLL_TIMEOUT_S,
        trust_env=False,
    )


def column_of(described: dict[str, str]) -> dict[str, str]:
    kind = described["type"]
    is_spatial = kind in {"Geometry", "SphericalGeography"}
    return {"name": described["name"], "type": "geometry" if is_spatial else kind}


async def execute(client: httpx.AsyncClient, sql: str) -> Result:
    result = Result()
    next_uri = None
    try:
        response = await client.post("/v1/statement", content=sql)
        while True:
            page = response.raise_for_status().json()
            next_uri = page.get("nextUri")
            if "error" in page:
                raise HTTPException(400, page["error"]["message"])
            if started := response.headers.get("X-Trino-Started-Transaction-Id"):
                client.headers[TRANSACTION] = started
            if "columns" in page:
                result.columns = [column_of(each) for each in page["columns"]]
            result.add(page.get("data") or [])
            if result.truncated or not next_uri:
                return result
            response = await client.get(next_uri)
    finally:
        # Left early, by a cancel or a full answer: stop the query.
        if next_uri:
            with suppress(httpx.HTTPError):
                await client.delete(next_uri)


async def run_on_trino(address: str, sql: str, read_only: bool) -> Result:
    async with client_for(address) as client:
        try:
            if read_only:
                await execute(client, "START TRANSACTION READ ONLY")
            return await execute(client, sql.rstrip().removesuffix(";"))
        except httpx.HTTPError as error:
            raise HTTPException(502, f"Trino cannot be reached: {error}") from error
        finally:
            if client.headers[TRANSACTION] != "NONE":
                with suppress(httpx.HTTPError, HTTPException):
                    await execute(client, "ROLLBACK")
