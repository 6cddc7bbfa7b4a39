# One environment serves the engine, its SQL route, the notebook widget and their checks.
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.13
  # With an older SQLite, GDAL fails to import.
  - sqlite>=3.50
  - fastapi
  - uvicorn
  - httpx
  - geopandas
  - rasterio
  - gdal
  - scipy
  - networkx
  - esda
  - psycopg
  - anywidget
  - jupyterlab
  - pytest
  - ruff
  - mypy
