"""The layers that the app sends ahead of a run."""

import asyncio
import time
import uuid
from collections.abc import AsyncIterator
from pathlib import Path

from fastapi import HTTPException


class Inputs:
    """A request knows a file only by an id made here, which is never used as a path."""

    def __init__(self, folder: Path, max_bytes: int) -> None:
        self.folder = folder
        self.max_bytes = max_bytes
        self.paths: dict[str, Path] = {}

    def find(self, input_id: str) -> Path:
        if input_id not in self.paths:
            raise HTTPException(404, "No such input")
        return self.paths[input_id]

    def check_size(self, size: int) -> None:
        if size > self.max_bytes:
            raise HTTPException(413, f"An input holds {self.max_bytes:,} bytes at most")

    async def store(self, body: AsyncIterator[bytes]) -> str:
        path = self.folder / uuid.uuid4().hex
        try:
            with path.open("wb") as file:
                async for piece in body:
                    self.check_size(file.tell() + len(piece))
                    await asyncio.to_thread(file.write, piece)
        except BaseException:
            path.unlink()
            raise
        self.paths[path.name] = path
        return path.name

    def remove(self, input_id: str) -> None:
        if path := self.paths.pop(input_id, None):
            path.unlink(missing_ok=True)

    def remove_older(self, seconds: float) -> None:
        for input_id, path in list(self.paths.items()):
            if time.time() - path.stat().st_mtime > seconds:
                self.remove(input_id)
