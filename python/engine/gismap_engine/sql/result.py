"""The answer to a statement, kept within what the app accepts."""

import json
import math
from collections.abc import Iterable
from datetime import date, time
from decimal import Decimal

MAX_ROWS = 100_000
MAX_BYTES = 25_000_000
MAX_SAFE_INTEGER = 2**53 - 1


def plain(value: object) -> object:
    """A value that JSON and JavaScript carry unchanged. Text, if need be."""
    match value:
        case int() if abs(value) > MAX_SAFE_INTEGER:
            return str(value)
        case float() if not math.isfinite(value):
            return str(value)
        case None | int() | float() | str():
            return value
        case Decimal():
            number = float(value)
            is_long = value.is_finite() and abs(value) > MAX_SAFE_INTEGER
            return str(value) if is_long else plain(number)
        case date() | time():
            return value.isoformat()
        case bytes():
            return value.hex()
        case list() | tuple():
            return [plain(each) for each in value]
        case dict():
            return {key: plain(each) for key, each in value.items()}
        case _:
            return str(value)


class Result:
    def __init__(self) -> None:
        self.columns: list[dict[str, str]] = []
        self.truncated = False
        self._rows: list[str] = []
        self._size = 0

    def add(self, rows: Iterable[Iterable[object]]) -> None:
        """Takes rows until the answer is full, and then marks it as truncated."""
        for row in rows:
            text = json.dumps([plain(cell) for cell in row], separators=(",", ":"))
            self._size += len(text)
            if len(self._rows) == MAX_ROWS or self._size > MAX_BYTES:
                self.truncated = True
                return
            self._rows.append(text)

    def to_json(self) -> str:
        head = json.dumps({"columns": self.columns, "truncated": self.truncated})
        return f'{head[:-1]}, "rows": [{",".join(self._rows)}]}}'
