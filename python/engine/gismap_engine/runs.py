"""Runs of tools. Each has a process of its own, so that cancelling stops it at once."""

import asyncio
import json
import os
import shutil
import sys
import time
import uuid
from dataclasses import dataclass, field
from pathlib import Path
from typing import Literal

from fastapi import HTTPException

from gismap_engine.params import Params

RUNS_AT_ONCE = 2
PACKAGE_FOLDER = Path(__file__).parent.parent

Status = Literal["queued", "running", "done", "failed", "cancelled"]


@dataclass
class Run:
    id: str
    folder: Path
    status: Status = "queued"
    progress: int = 0
    error: str | None = None
    output: Path | None = None
    seen_at: float = field(default_factory=time.monotonic)


async def follow(run: Run, process: asyncio.subprocess.Process) -> None:
    assert process.stdout
    async for line in process.stdout:
        report = json.loads(line)
        run.progress = report.get("progress", run.progress)
        run.error = report.get("error")
        if "output" in report:
            run.output = run.folder / report["output"]
    if await process.wait() == 0 and run.output:
        run.status, run.progress = "done", 100
    else:
        run.status = "failed"
        run.error = run.error or "The tool stopped, perhaps for lack of memory"


class Runs:
    def __init__(self, folder: Path) -> None:
        self.folder = folder
        self.runs: dict[str, Run] = {}
        self.tasks: dict[str, asyncio.Task[None]] = {}
        self.turns = asyncio.Semaphore(RUNS_AT_ONCE)

    def start(self, tool_id: str, params: Params, inputs: dict[str, Path]) -> Run:
        """`inputs` are by parameter. The run takes its own link to each."""
        run_id = uuid.uuid4().hex
        run = self.runs[run_id] = Run(run_id, self.folder / run_id)
        run.folder.mkdir()
        for name, path in inputs.items():
            (run.folder / name).hardlink_to(path)
        (run.folder / "params.json").write_text(params.model_dump_json(by_alias=True))
        self.tasks[run_id] = asyncio.create_task(self.work(run, tool_id))
        return run

    async def work(self, run: Run, tool_id: str) -> None:
        async with self.turns:
            run.status = "running"
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "gismap_engine.work", tool_id),
                cwd=run.folder,
                env={**os.environ, "PYTHONPATH": str(PACKAGE_FOLDER)},
                stdout=asyncio.subprocess.PIPE,
            )
            try:
                await follow(run, process)
            finally:
                if process.returncode is None:
                    process.kill()
                    await process.wait()

    def find(self, run_id: str) -> Run:
        if run_id not in self.runs:
            raise HTTPException(404, "No such run")
        self.runs[run_id].seen_at = time.monotonic()
        return self.runs[run_id]

    async def end(self, run: Run) -> None:
        """Stops the run if it is still at work, and deletes its files."""
        if task := self.tasks.pop(run.id, None):
            task.cancel()
            await asyncio.wait([task])
        if run.status in ("queued", "running"):
            run.status = "cancelled"
        run.output = None
        await asyncio.to_thread(shutil.rmtree, run.folder, ignore_errors=True)

    async def remove_older(self, seconds: float) -> None:
        for run in list(self.runs.values()):
            if time.monotonic() - run.seen_at >= seconds:
                del self.runs[run.id]
                await self.end(run)
