"""The first of two guards of a read-only session. The database's own is the second."""

import re

from fastapi import HTTPException

# PostgreSQL nests comments and Trino does not, so a nested one is never skipped.
FIRST_WORD = re.compile(
    r"(?:[\s(]|--[^\r\n]*+|/\*(?:(?!/\*|\*/).)*+\*/)*+(\w+)", re.DOTALL
)
QUERY_WORDS = {"select", "with", "values", "table"}
READING_WORDS = QUERY_WORDS | {"explain", "show", "describe"}


def first_word(sql: str) -> str:
    found = FIRST_WORD.match(sql)
    return found[1].lower() if found else ""


def read_only_refusal() -> HTTPException:
    return HTTPException(403, "This connection is read-only. It runs plain queries.")


def check_reads(sql: str) -> None:
    """Keeps out what a read-only transaction lets through, such as COPY and SET."""
    if first_word(sql) not in READING_WORDS:
        raise read_only_refusal()
