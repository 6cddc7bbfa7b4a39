"""Checks a style's options against the app's own schema, and against the layer."""

import json
import re
from itertools import pairwise
from typing import Any

from jsonschema import Draft202012Validator

from .encoding import Field
from .page import STATIC

_SCHEMA = json.loads((STATIC / "style.json").read_text(encoding="utf-8"))
_SHORT_NAMES = {"rampName": "ramp", "labelField": "label"}
#: The app's key for each option.
_KEYS: dict[str, str] = {
    _SHORT_NAMES.get(key) or re.sub("([A-Z])", r"_\1", key).lower(): key
    for key in _SCHEMA["properties"]
}


def _checked(option: str, given: object) -> tuple[str, Any]:
    if option not in _KEYS:
        raise ValueError(f"No style option {option!r}. There are: {', '.join(_KEYS)}")
    # Tuples and NumPy's numbers and arrays become what JSON has.
    value = json.loads(
        json.dumps(given, allow_nan=False, default=lambda other: other.tolist())
    )
    rules = Draft202012Validator(_SCHEMA["properties"][_KEYS[option]])
    for error in rules.iter_errors(value):
        raise ValueError(f"{option}: {error.message}")
    return _KEYS[option], value


def _find(fields: list[Field], name: str | None) -> Field | None:
    if name is None:
        return None
    for field in fields:
        if field["name"] == name:
            return field
    names = ", ".join(field["name"] for field in fields)
    raise ValueError(f"The layer has no field {name!r}. It has: {names}")


def check_style(
    options: dict[str, object], family: str, fields: list[Field]
) -> dict[str, Any]:
    """Refuses what the viewer would quietly draw as a single colour."""
    style = dict(_checked(*option) for option in options.items())
    renderer = style.get("renderer", "single")
    field = _find(fields, style.get("field"))
    label = _find(fields, style.get("labelField"))

    if renderer in {"heatmap", "cluster"} and family != "point":
        raise ValueError(f"The {renderer} renderer needs a layer of points.")
    if field is None:
        if renderer in {"categorized", "graduated"}:
            raise ValueError(f"The {renderer} renderer needs a field.")
    elif renderer in {"single", "cluster"}:
        raise ValueError(
            "A field needs the categorized, graduated or heatmap renderer."
        )
    elif renderer != "categorized" and field["type"] not in {"number", "integer"}:
        raise ValueError(f"The {renderer} renderer needs a field of numbers.")

    breaks = style.get("breaks")
    if breaks is not None and not (
        renderer == "graduated"
        and len(breaks) > 1
        and all(low < high for low, high in pairwise(breaks))
    ):
        raise ValueError("breaks: give rising numbers, for the graduated renderer.")
    return style | {"field": field and field["id"], "labelField": label and label["id"]}
