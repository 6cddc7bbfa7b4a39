"""The tools and their parameters, under the names that the app gives them."""

from typing import Annotated, NamedTuple

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

Band = Annotated[int, Field(ge=1)]
Place = tuple[
    Annotated[float, Field(ge=-180, le=180)], Annotated[float, Field(ge=-90, le=90)]
]


class Params(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, extra="forbid", allow_inf_nan=False
    )


class Input(Params):
    """A layer, by the id that `POST /inputs` gave."""

    input: str


class OfLayer(Params):
    layer: Input


class Buffer(OfLayer):
    distance_m: float = Field(ge=-1e6, le=1e6)


class Clip(OfLayer):
    mask: Input


class Dissolve(OfLayer):
    field: str | None = None


class Intersect(OfLayer):
    overlay: Input


class ShortestPath(OfLayer):
    start: Place
    end: Place


class Geocode(OfLayer):
    field: str
    per_second: float = Field(1, ge=0.1, le=100)


class Hotspot(OfLayer):
    field: str
    distance_m: float | None = Field(None, gt=0, le=1e6)


class OfRaster(Params):
    raster: Input


class RasterClip(OfRaster):
    mask: Input


class ValueRange(Params):
    low: float | None = Field(alias="from")
    high: float | None = Field(alias="to")
    value: float


class Reclassify(OfRaster):
    band: Band = 1
    ranges: list[ValueRange] = Field(min_length=1)


class Hillshade(OfRaster):
    band: Band = 1
    azimuth: float = Field(315, ge=0, le=360)
    altitude: float = Field(45, ge=0, le=90)
    z_factor: float = Field(1, gt=0)


class Ndvi(OfRaster):
    red: Band
    nir: Band


class Ndwi(OfRaster):
    green: Band
    nir: Band


class Tool(NamedTuple):
    # Only a run's process imports it, which keeps the server small and quick to start.
    function: str
    params: type[Params]


TOOLS = {
    "buffer": Tool("buffer:buffer", Buffer),
    "clip": Tool("vector:clip", Clip),
    "dissolve": Tool("vector:dissolve", Dissolve),
    "intersect": Tool("vector:intersect", Intersect),
    "centroid": Tool("vector:centroid", OfLayer),
    "rasterClip": Tool("raster:clip", RasterClip),
    "reclassify": Tool("raster:reclassify", Reclassify),
    "hillshade": Tool("hillshade:hillshade", Hillshade),
    "ndvi": Tool("raster:ndvi", Ndvi),
    "ndwi": Tool("raster:ndwi", Ndwi),
    "shortestPath": Tool("network:shortest_path", ShortestPath),
    "geocode": Tool("geocoding:geocode", Geocode),
    "nearestNeighbor": Tool("statistics:nearest_neighbor", OfLayer),
    "hotspot": Tool("statistics:hotspot", Hotspot),
}
