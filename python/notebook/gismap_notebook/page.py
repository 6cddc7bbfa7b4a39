"""The built page, and the parts that are appended to it."""

import base64
import gzip
import json
from functools import cache
from pathlib import Path

STATIC = Path(__file__).parent / "static"
if not STATIC.is_dir():
    raise ImportError("The viewer is not built. Run `npm run build:notebook` first.")


def part(name: str, content: bytes) -> str:
    """Base64, in which no text of a user's can be taken for markup."""
    packed = base64.b64encode(gzip.compress(content, 3, mtime=0)).decode()
    return f'<script type="application/gzip" data-part="{name}">{packed}</script>\n'


def json_part(name: str, value: object) -> str:
    return part(name, json.dumps(value, allow_nan=False).encode())


@cache
def empty_page(*, with_basemap: bool) -> str:
    page = (STATIC / "page.html").read_text(encoding="utf-8")
    if not with_basemap:
        return page
    return page + part("basemap", (STATIC / "basemap.pmtiles").read_bytes())
