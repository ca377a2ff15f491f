<resources>
    <string name="app_name">Spotlot</string>
</resources>
