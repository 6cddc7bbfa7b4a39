"""How a run's process speaks to the server: a line of JSON at a time."""

import json


class ToolError(Exception):
    """A failure that the user can act on."""


def report(**news: object) -> None:
    print(json.dumps(news), flush=True)


def progress(fraction: float) -> None:
    report(progress=round(100 * fraction))
