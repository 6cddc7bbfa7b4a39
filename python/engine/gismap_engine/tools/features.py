"""Layers in and out, as GeoPackages.

Values go through SQLite as they are stored. Through pandas's types, an integer
beside a null would lose digits, and a day would become an instant.
"""

import sqlite3
from collections.abc import Iterable
from contextlib import closing
from pathlib import Path
from typing import Any, NamedTuple

import geopandas as gpd
import pandas as pd
import pyogrio

from gismap_engine.report import ToolError

OUTPUT = Path("output.gpkg")


class Column(NamedTuple):
    name: str
    type: str
    values: Any


class Features(NamedTuple):
    """Shapes and columns, both by position."""

    shapes: gpd.GeoSeries
    columns: list[Column]

    def column(self, name: str) -> Column:
        for column in self.columns:
            if column.name == name:
                return column
        raise ToolError(f"The layer has no field named {name}")

    def rows(self, positions: Any) -> list[Column]:
        return [each._replace(values=each.values[positions]) for each in self.columns]


def quoted(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'


def free_name(name: str, taken: set[str]) -> str:
    candidate, copy = name, 2
    while candidate.lower() in taken:
        candidate, copy = f"{name}_{copy}", copy + 1
    taken.add(candidate.lower())
    return candidate


def read_columns(path: Path, table: str, skipped: Iterable[str]) -> list[Column]:
    with closing(sqlite3.connect(path)) as db:
        declared = db.execute("SELECT name, type FROM pragma_table_info(?)", [table])
        types = {name: kind for name, kind in declared if name not in skipped}
        if not types:
            return []
        names = ", ".join(map(quoted, types))
        rows = db.execute(f"SELECT {names} FROM {quoted(table)} ORDER BY rowid")
        cells = pd.DataFrame(rows.fetchall(), columns=list(types), dtype=object)
    return [Column(name, kind, cells[name].to_numpy()) for name, kind in types.items()]


def read_features(param: str) -> Features:
    # GDAL goes by content, and some of its formats point to other files or addresses.
    with Path(param).open("rb") as file:
        head = file.read(72)
    if not (head.startswith(b"SQLite format 3\0") and head.endswith(b"GPKG")):
        raise ToolError(f"The input {param} is not a GeoPackage")
    path = Path(param).rename(f"{param}.gpkg")
    info = pyogrio.read_info(path, layer=0, force_feature_count=True)
    shapes = (
        pyogrio.read_dataframe(path, layer=0, columns=[]).geometry
        if info["geometry_type"]
        else gpd.GeoSeries([None] * info["features"])
    )
    skipped = (info["fid_column"], info["geometry_name"])
    return Features(shapes, read_columns(path, info["layer_name"], skipped))


def has_shape(shapes: gpd.GeoSeries) -> Any:
    return ~(shapes.isna() | shapes.is_empty).to_numpy()


def write_features(shapes: gpd.GeoSeries, columns: list[Column]) -> Path:
    taken: set[str] = set()
    names = [quoted(free_name(column.name, taken)) for column in columns]
    key = free_name("fid", taken)
    pyogrio.write_dataframe(
        gpd.GeoDataFrame(geometry=shapes.reset_index(drop=True)),
        OUTPUT,
        layer="output",
        # The index's triggers call functions that plain SQLite lacks.
        layer_options={
            "SPATIAL_INDEX": "NO",
            "FID": key,
            "GEOMETRY_NAME": free_name("geom", taken),
        },
    )
    with closing(sqlite3.connect(OUTPUT)) as db, db:
        for name, column in zip(names, columns, strict=True):
            db.execute(f"ALTER TABLE output ADD COLUMN {name} {column.type}")
        if columns:
            settings = ", ".join(f"{name} = ?" for name in names)
            cells = (pd.Series(each.values, dtype=object).tolist() for each in columns)
            db.executemany(
                f"UPDATE output SET {settings} WHERE {quoted(key)} = ?",
                zip(*cells, range(1, len(shapes) + 1), strict=True),
            )
    return OUTPUT


def write_shaped(shapes: gpd.GeoSeries, columns: list[Column]) -> Path:
    """Leaves out the rows that have no shape."""
    kept = has_shape(shapes)
    return write_features(shapes[kept], Features(shapes, columns).rows(kept))
