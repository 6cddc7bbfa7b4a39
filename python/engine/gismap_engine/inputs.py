"""The layers that the app sends ahead of a run, a piece a request."""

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

    def create(self) -> str:
        input_id = uuid.uuid4().hex
        self.paths[input_id] = self.folder / input_id
        self.paths[input_id].touch()
        return input_id

    def find(self, input_id: str) -> Path:
        if input_id not in self.paths:
            raise HTTPException(404, "No such input")
        return self.paths[input_id]

    async def append(self, input_id: str, body: AsyncIterator[bytes]) -> int:
        with self.find(input_id).open("ab") as file:
            async for piece in body:
                if file.tell() + len(piece) > self.max_bytes:
                    self.remove(input_id)
                    raise HTTPException(
                        413, f"An input may hold {self.max_bytes:,} bytes at most"
                    )
                await asyncio.to_thread(file.write, piece)
            return file.tell()

    def remove(self, input_id: str) -> None:
        if path := self.paths.pop(input_id, None):
            path.unlink(missing_ok=True)

    def remove_older(self, seconds: float) -> None:
        for input_id, path in list(self.paths.items()):
            if time.time() - path.stat().st_mtime > seconds:
                self.remove(input_id)
