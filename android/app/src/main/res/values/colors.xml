<resources>
    <color name="brand">#0D475C</color>
    <color name="app_primary">#0D475C</color>
    <color name="app_background">#F3F5F7</color>
</resources>
