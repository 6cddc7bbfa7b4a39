<resources>
    <string name="app_name">GisMap</string>
</resources>
