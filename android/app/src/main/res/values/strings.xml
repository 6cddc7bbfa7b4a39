<resources>
    <string name="app_name">GIS Map</string>
</resources>
