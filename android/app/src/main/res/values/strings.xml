<resources>
    <string name="app_name">Lintel</string>
</resources>
