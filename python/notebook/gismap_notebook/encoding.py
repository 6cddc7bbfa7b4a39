"""Writes a GeoDataFrame as the page reads it: typed fields, and GeoJSON by field id."""

import json
import math
from collections.abc import Callable
from typing import Any, TypedDict

import pandas
import shapely
from geopandas import GeoDataFrame

_FAMILIES = {"Point": "point", "LineString": "line", "Polygon": "polygon"}
_LARGEST_EXACT = 2**53 - 1


class Field(TypedDict):
    id: str
    name: str
    type: str


def _integer(value: Any) -> int | str:
    return int(value) if abs(int(value)) <= _LARGEST_EXACT else str(value)


_ENCODERS: dict[str, Callable[[Any], object]] = {
    "integer": _integer,
    "number": lambda value: float(value) if math.isfinite(value) else None,
    "boolean": bool,
    "date": lambda value: value.isoformat()[:10],
    "datetime": lambda value: value.tz_convert("UTC").isoformat()[:-6] + "Z",
    "string": str,
}
_TYPES = {
    "integer": "integer",
    "floating": "number",
    "mixed-integer-float": "number",
    "decimal": "number",
    "boolean": "boolean",
    "date": "date",
}


def _type_of(column: pandas.Series) -> str:
    if isinstance(column.dtype, pandas.DatetimeTZDtype):
        return "datetime"
    if pandas.api.types.is_datetime64_dtype(column):
        # A time with no zone stays text, since the page would shift it.
        times = column.dropna()
        return "date" if (times == times.dt.normalize()).all() else "string"
    values = column.dropna().astype(object)
    return _TYPES.get(pandas.api.types.infer_dtype(values), "string")


def geometry_family(frame: GeoDataFrame) -> str:
    kinds = frame.geom_type[~frame.is_empty].dropna().unique()
    families = {_FAMILIES.get(kind.removeprefix("Multi"), "mixed") for kind in kinds}
    return families.pop() if len(families) == 1 else "mixed"


def encode(frame: GeoDataFrame) -> tuple[list[Field], bytes]:
    fields: list[Field] = []
    rows: list[dict[str, object]] = [{} for _ in range(len(frame))]
    for name, column in frame.items():
        if column.dtype == "geometry":
            continue
        field = Field(id=f"f{len(fields)}", name=str(name), type=_type_of(column))
        fields.append(field)
        encoder = _ENCODERS[field["type"]]
        cells = zip(rows, column.astype(object), column.notna(), strict=True)
        for row, value, is_filled in cells:
            if is_filled:
                row[field["id"]] = encoder(value)

    shapes = frame.geometry.force_2d().mask(frame.is_empty).to_numpy()
    features = ",".join(
        f'{{"type":"Feature","geometry":{shape or "null"},'
        f'"properties":{json.dumps(row)}}}'
        for shape, row in zip(shapely.to_geojson(shapes), rows, strict=True)
    )
    return fields, f'{{"type":"FeatureCollection","features":[{features}]}}'.encode()
