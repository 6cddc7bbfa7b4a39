<resources>
    <color name="brand">#0061c8</color>
</resources>
