import base64
import datetime
import gzip
import json
import re
from pathlib import Path
from typing import Any

import geopandas
import pandas
import pytest
from shapely import Point, Polygon, box

from gismap_notebook import Map


def saved_parts(gis_map: Map, folder: Path) -> dict[str, Any]:
    """The saved page's document, and its layers' features by layer name."""
    gis_map.save_html(folder / "map.html")
    page = (folder / "map.html").read_text(encoding="utf-8")
    parts = dict(re.findall(r'data-part="(\w+)">([\w+/=]+)<', page))

    def read(name: str) -> Any:
        return json.loads(gzip.decompress(base64.b64decode(parts[name])))

    document = read("document")
    layers = {one["name"]: read(one["id"])["features"] for one in document["layers"]}
    return {"document": document, **layers}


def trees() -> geopandas.GeoDataFrame:
    return geopandas.GeoDataFrame(
        {"species": ["oak", "ash"], "height": [10.5, 20]},
        geometry=[Point(500_000, 5_540_000), Point(500_100, 5_540_000)],
        crs=25832,
    )


def test_frames_geojson_and_files_land_in_the_same_place(tmp_path: Path) -> None:
    trees().to_file(tmp_path / "survey.gpkg", layer="stored")
    gis_map = Map(basemap=False)
    gis_map.add(trees(), "frame")
    gis_map.add(trees().to_json(), "text")
    gis_map.add(trees().to_crs(4326).__geo_interface__, "mapping")
    gis_map.add(tmp_path / "survey.gpkg", layer="stored")

    parts = saved_parts(gis_map, tmp_path)
    for name in ["frame", "text", "mapping", "stored"]:
        place = parts[name][0]["geometry"]["coordinates"]
        assert place == pytest.approx([9, 50.012316], abs=1e-6)


def test_values_keep_their_meaning(tmp_path: Path) -> None:
    markup = "</script><img src=x>"
    columns = {
        "tag": pandas.array([9007199254740993, None], dtype="Int64"),
        "girth": [float("inf"), 0.0],
        "dead": [False, None],
        "day": [datetime.date(2026, 3, 1), None],
        "seen": pandas.to_datetime(["2026-07-01T14:30+02:00", None]),
        "local": pandas.to_datetime(["2026-07-01T14:30", None]),
        "grade": pandas.Categorical([3, None]),
        markup: [markup, None],
    }
    gis_map = Map(title=markup, basemap=False)
    shapes = [Point(1, 2, 3), Polygon()]
    gis_map.add(geopandas.GeoDataFrame(columns, geometry=shapes, crs=4326), "all")

    parts = saved_parts(gis_map, tmp_path)
    [layer], [full, blank] = parts["document"]["layers"], parts["all"]
    assert [
        (one["type"], full["properties"][one["id"]]) for one in layer["fields"]
    ] == [
        ("integer", "9007199254740993"),
        ("number", None),
        ("boolean", False),
        ("date", "2026-03-01"),
        ("datetime", "2026-07-01T12:30:00Z"),
        ("string", "2026-07-01 14:30:00"),
        ("integer", 3),
        ("string", markup),
    ]
    assert layer["geometryFamily"] == "point"
    assert full["geometry"]["coordinates"] == [1, 2]
    assert (blank["geometry"], blank["properties"]) == (None, {"f1": 0})
    assert markup not in (tmp_path / "map.html").read_text(encoding="utf-8")


def test_data_that_cannot_be_placed_is_refused(tmp_path: Path) -> None:
    gis_map = Map(basemap=False)
    with pytest.raises(ValueError, match="set_crs"):
        gis_map.add(trees().set_crs(None, allow_override=True))
    with pytest.raises(FileNotFoundError):
        gis_map.add(tmp_path / "gone.gpkg")
    assert gis_map.layers == ()
    with pytest.warns(UserWarning, match="WGS 84 is assumed"):
        areas = gis_map.add(geopandas.GeoSeries([box(0, 0, 1, 1)]))
    with pytest.raises(ValueError, match="layer of points"):
        areas.set_style(renderer="heatmap")


@pytest.mark.parametrize(
    ("style", "message"),
    [
        ({"colour": "#ff0000"}, "No style option 'colour'"),
        ({"color": "red"}, "color: 'red' does not match"),
        ({"ramp": "jet"}, "ramp: 'jet' is not one of"),
        ({"label": "name"}, "It has: species, height"),
        ({"field": "height"}, "needs the categorized"),
        ({"renderer": "categorized"}, "needs a field"),
        ({"renderer": "graduated", "field": "species"}, "field of numbers"),
        ({"renderer": "graduated", "field": "height", "classes": 13}, "maximum of 12"),
        ({"renderer": "graduated", "field": "height", "breaks": (2, 1)}, "rising"),
    ],
)
def test_a_wrong_style_is_explained(style: dict[str, object], message: str) -> None:
    layer = Map(basemap=False).add(trees(), size=20)
    with pytest.raises(ValueError, match=message):
        layer.set_style(**style)
    assert layer.describe()["style"]["size"] == 20


def test_the_camera_follows_new_layers_until_it_is_set(tmp_path: Path) -> None:
    gis_map = Map(basemap=False)
    assert saved_parts(gis_map, tmp_path)["document"]["camera"] is None
    gis_map.set_state({"camera": {"lon": 1, "lat": 2, "zoom": 3}})
    gis_map.add(trees())
    assert saved_parts(gis_map, tmp_path)["document"]["camera"] is None

    with pytest.raises(ValueError, match="lat must lie"):
        gis_map.set_camera(50, 100, 12)
    gis_map.set_camera(9, 50, 12, bearing=-90)
    gis_map.remove(gis_map.add(trees()))
    document = saved_parts(gis_map, tmp_path)["document"]
    assert len(document["layers"]) == 1
    assert document["camera"] == dict(lon=9, lat=50, zoom=12, pitch=0, bearing=270)
