"""Cases with known answers. `npm run test:services` compares the tools with QGIS."""

import json
import sqlite3
from contextlib import closing
from http.server import BaseHTTPRequestHandler, HTTPServer
from pathlib import Path
from threading import Thread
from typing import Any

import geopandas as gpd
import numpy as np
import pandas as pd
import pyogrio
import pytest
import rasterio
import shapely
from osgeo import gdal

from gismap_engine.report import ToolError
from gismap_engine.tools.globe import GEOD
from gismap_engine.work import run_tool

SENT = {"input": ""}


@pytest.fixture(autouse=True)
def in_run_folder(tmp_path: Path, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.chdir(tmp_path)


def put_layer(name: str, wkts: list[Any], **columns: Any) -> None:
    frame = gpd.GeoDataFrame(columns, geometry=shapely.from_wkt(wkts), crs=4326)
    frame.to_file("sent.gpkg")
    Path("sent.gpkg").rename(name)


def put_raster(bands: Any, crs: int = 32632, cell: float = 30, **profile: Any) -> None:
    count, height, width = bands.shape
    corner = (10, 60) if crs == 4326 else (500_000, 5_500_000)
    transform = rasterio.transform.from_origin(*corner, cell, cell)
    with rasterio.open(
        *("raster", "w", "GTiff", width, height, count, crs, transform, bands.dtype),
        **profile,
    ) as raster:
        raster.write(bands)


def features(tool_id: str, **params: Any) -> gpd.GeoDataFrame:
    return gpd.read_file(run_tool(tool_id, json.dumps({"layer": SENT, **params})))


def cells(tool_id: str, **params: Any) -> Any:
    with rasterio.open(
        run_tool(tool_id, json.dumps({"raster": SENT, **params}))
    ) as out:
        return out.read(1)


@pytest.mark.parametrize(
    ("point", "parts"),
    [("10 0", 1), ("10 80", 1), ("179.99 -16.8", 2), ("-179.99 -16.8", 2)],
)
def test_buffers_are_true_metres_and_stay_local(point: str, parts: int) -> None:
    put_layer("layer", [f"POINT({point})"])
    [shape] = features("buffer", distanceM=2000).geometry

    area = GEOD.geometry_area_perimeter(shapely.orient_polygons(shape))[0]
    assert area == pytest.approx(np.pi * 2000**2, rel=0.003)
    assert shapely.get_num_geometries(shape) == parts
    assert shape.is_valid


def test_a_buffer_may_hold_the_pole() -> None:
    put_layer("layer", ["POINT(30 89.99)"])
    [shape] = features("buffer", distanceM=2000).geometry
    assert shape.contains(shapely.Point(-150, 89.995))
    assert not shape.contains(shapely.Point(-150, 89.98))


def test_values_come_back_as_they_were_sent() -> None:
    tags = pd.array([9007199254740993, None], dtype="Int64")
    put_layer("layer", ["POINT(1 1)", "POINT(2 2)"], tag=tags, alive=[True, False])
    features("centroid")
    with closing(sqlite3.connect("output.gpkg")) as db:
        rows = db.execute("SELECT tag, alive FROM output").fetchall()
    assert rows == [(9007199254740993, 1), (None, 0)]


def test_dissolve_keeps_the_features_with_no_value() -> None:
    put_layer("layer", [f"POINT({x} 0)" for x in range(3)], kind=[None, "oak", None])
    assert features("dissolve", field="kind")["count"].tolist() == [2, 1]


def test_dissolve_counts_only_the_features_that_have_a_shape() -> None:
    put_layer("layer", [None, "POINT(0 0)", "POINT(1 0)"], kind=["oak", "ash", "oak"])
    merged = features("dissolve", field="kind")
    assert merged[["kind", "count"]].to_numpy().tolist() == [["ash", 1], ["oak", 1]]


def test_a_path_needs_lines_that_join() -> None:
    put_layer("layer", ["LINESTRING(0 0, 1 0)", "LINESTRING(2 0, 3 0)"])
    with pytest.raises(ToolError, match="No lines connect"):
        features("shortestPath", start=[0, 0], end=[3, 0])


def test_an_index_has_nodata_for_a_zero_sum_and_does_not_overflow() -> None:
    put_raster(np.array([[[0, 200, 9]], [[0, 100, 1]]], dtype="uint8"), nodata=9)
    np.testing.assert_allclose(cells("ndvi", red=1, nir=2), [[np.nan, -1 / 3, np.nan]])


def test_an_index_applies_the_scale_and_offset_of_each_band() -> None:
    put_raster(np.array([[[2000]], [[4000]]], dtype="uint16"))
    with rasterio.open("raster", "r+") as raster:
        raster.scales, raster.offsets = (1e-4, 1e-4), (-0.1, -0.1)
    np.testing.assert_allclose(cells("ndvi", red=1, nir=2), [[0.5]])


def test_the_first_range_that_fits_wins() -> None:
    put_raster(np.array([[[1, 5, 10]]], dtype="int16"))
    ranges = [{"from": None, "to": 5, "value": 7}, {"from": 0, "to": 10, "value": 8}]
    np.testing.assert_array_equal(cells("reclassify", ranges=ranges), [[7, 8, np.nan]])


def test_hillshade_agrees_with_gdaldem() -> None:
    put_raster(np.random.default_rng(1).normal(500, 20, (1, 300, 40)))
    gdal.UseExceptions()
    expected = gdal.DEMProcessing("", "raster", "hillshade", format="MEM").ReadAsArray()
    gaps = cells("hillshade").astype(int) - expected
    assert abs(gaps[1:-1, 1:-1]).max() <= 1


def test_hillshade_measures_degrees_on_the_ground() -> None:
    width_m = GEOD.line_length([10, 10.001], [60, 60])
    put_raster(np.tile(np.arange(5) * width_m, (1, 5, 1)), crs=4326, cell=0.001)
    # The ground rises eastward at 45 degrees, and so faces this sun squarely.
    assert (cells("hillshade", azimuth=270, altitude=45) == 255).all()


class Geocoder(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        is_known = self.path == "/?q=Mill%20%26%20Co"
        place = {"geometry": {"coordinates": [1, 2]}, "properties": {"label": "Mill"}}
        self.send_response(503 if "Busy" in self.path else 200)
        self.end_headers()
        self.wfile.write(json.dumps({"features": [place] * is_known}).encode())


def test_geocoding_keeps_the_rows_that_fail(monkeypatch: pytest.MonkeyPatch) -> None:
    table = pd.DataFrame({"address": ["Mill & Co", "Nowhere", None, "Busy"]})
    pyogrio.write_dataframe(table, "sent.gpkg")
    Path("sent.gpkg").rename("layer")
    with HTTPServer(("127.0.0.1", 0), Geocoder) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        endpoint = f"http://127.0.0.1:{server.server_port}/?q={{query}}"
        monkeypatch.setenv("GISMAP_GEOCODER_URL", endpoint)
        homes = features("geocode", field="address", perSecond=100)
        server.shutdown()

    assert homes.geometry.tolist() == [shapely.Point(1, 2), None, None, None]
    assert homes["geocode_match"][0] == "Mill"
    assert homes["geocode_error"].tolist()[1:] == [
        "Not found",
        "No address",
        "The geocoder answered 503",
    ]


def test_a_buffer_keeps_its_width_along_a_continent() -> None:
    put_layer("layer", ["LINESTRING(-120 49, -60 49)"])
    [shape] = features("buffer", distanceM=500).geometry
    for lon in (-119, -90, -61):
        _, south, _, north = (shape & shapely.LineString([(lon, 0), (lon, 80)])).bounds
        width_m = GEOD.line_length([lon, lon], [south, north])
        assert width_m == pytest.approx(1000, rel=0.003)
