"""The optional server that runs the tools of GIS Map, and SQL, away from the device."""
