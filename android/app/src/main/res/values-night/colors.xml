<resources>
    <color name="app_primary">#7CCBE3</color>
    <color name="app_background">#08151C</color>
</resources>
