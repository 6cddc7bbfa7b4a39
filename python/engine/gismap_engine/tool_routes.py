"""The routes that take inputs, and start, follow and cancel runs."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from fastapi import APIRouter, FastAPI, HTTPException, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError

from gismap_engine.inputs import Inputs
from gismap_engine.params import TOOLS, Input, Params
from gismap_engine.runs import Run, Runs
from gismap_engine.settings import Settings

# What the app has stopped asking about is deleted after this long.
KEEP_SECONDS = 3600


class RunRequest(Params):
    tool_id: str
    params: dict[str, Any]


def describe(run: Run) -> dict[str, Any]:
    is_ready = run.status == "done" and run.output
    return {
        "id": run.id,
        "status": run.status,
        "progress": run.progress,
        # Relative to the engine's address, which may have a path behind a proxy.
        "outputUrl": f"runs/{run.id}/output" if is_ready else None,
        "error": run.error,
    }


def read_params(request: RunRequest) -> Params:
    if request.tool_id not in TOOLS:
        raise HTTPException(422, f"No such tool: {request.tool_id}")
    try:
        return TOOLS[request.tool_id].params.model_validate(request.params)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


def tool_routes(settings: Settings) -> APIRouter:
    scratch = TemporaryDirectory(prefix="gismap-engine-")
    inputs = Inputs(Path(scratch.name), settings.max_input_bytes)
    runs = Runs(Path(scratch.name))

    async def sweep() -> None:
        while True:
            await asyncio.sleep(60)
            inputs.remove_older(KEEP_SECONDS)
            await runs.remove_older(KEEP_SECONDS)

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        with scratch:
            sweeping = asyncio.create_task(sweep())
            yield
            sweeping.cancel()
            await runs.remove_older(0)

    router = APIRouter(lifespan=lifespan)

    @router.post("/inputs", status_code=201)
    async def store_input(request: Request) -> dict[str, str]:
        inputs.check_size(int(request.headers.get("content-length", 0)))
        return {"id": await inputs.store(request.stream())}

    @router.delete("/inputs/{input_id}")
    async def remove_input(input_id: str) -> dict[str, str]:
        inputs.remove(input_id)
        return {"id": input_id}

    @router.post("/run", status_code=202)
    async def start_run(request: RunRequest) -> dict[str, Any]:
        params = read_params(request)
        files = {
            name: inputs.find(value.input)
            for name, value in params
            if isinstance(value, Input)
        }
        return describe(runs.start(request.tool_id, params, files))

    @router.get("/runs/{run_id}")
    async def read_run(run_id: str) -> dict[str, Any]:
        return describe(runs.find(run_id))

    @router.get("/runs/{run_id}/output")
    async def read_output(run_id: str) -> FileResponse:
        run = runs.find(run_id)
        if run.status != "done" or not run.output:
            raise HTTPException(404, "This run has no output")
        return FileResponse(run.output, filename=run.output.name)

    @router.delete("/runs/{run_id}")
    async def end_run(run_id: str) -> dict[str, Any]:
        run = runs.find(run_id)
        await runs.end(run)
        return describe(run)

    return router
