"""Brings any accepted data to a GeoDataFrame in WGS 84."""

import json
import warnings
from collections.abc import Mapping
from io import BytesIO
from os import PathLike
from pathlib import Path
from typing import Any

import geopandas
import numpy
from geopandas import GeoDataFrame, GeoSeries

type Data = GeoDataFrame | GeoSeries | Mapping[str, Any] | str | PathLike[str]


def _read(data: Data, layer: str | None) -> tuple[Any, str | None]:
    if isinstance(data, GeoDataFrame):
        return data, None
    if isinstance(data, GeoSeries):
        return GeoDataFrame(geometry=data), None
    if isinstance(data, Mapping):
        data = json.dumps(dict(data))
    if isinstance(data, str) and data.lstrip().startswith("{"):
        return geopandas.read_file(BytesIO(data.encode())), None
    if not isinstance(data, str | PathLike):
        raise TypeError("Give a GeoDataFrame, GeoJSON or the path of a file.")

    # Strict, since GDAL would take an address and go to the network.
    path = Path(data).expanduser().resolve(strict=True)
    if path.suffix.lower() in {".parquet", ".geoparquet"}:
        return geopandas.read_parquet(path), path.stem
    return geopandas.read_file(path, layer=layer), layer or path.stem


def _are_degrees(frame: GeoDataFrame) -> bool:
    lon, lat = numpy.abs(frame.get_coordinates().to_numpy()).T
    return bool((lon <= 360).all() and (lat <= 90.001).all())


def read_features(data: Data, layer: str | None) -> tuple[GeoDataFrame, str | None]:
    """Gives the features, and a name for them if the data suggests one."""
    frame, name = _read(data, layer)
    if getattr(frame, "active_geometry_name", None) is None:
        raise ValueError("The data has no geometry.")

    placed = frame.to_crs(4326) if frame.crs else frame
    if not _are_degrees(placed):
        raise ValueError(
            "The coordinates do not fit the data's CRS, or it has none. "
            "Set it with GeoDataFrame.set_crs."
        )
    if not frame.crs:
        warnings.warn("The data has no CRS, so WGS 84 is assumed.", stacklevel=3)
    return placed, name
