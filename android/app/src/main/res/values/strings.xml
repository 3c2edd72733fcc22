<resources>
    <string name="app_name">Roamleaf</string>
</resources>
