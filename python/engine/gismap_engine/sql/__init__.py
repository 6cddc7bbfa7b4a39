"""The SQL call of the app, in front of PostGIS and Trino."""
