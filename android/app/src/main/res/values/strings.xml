<resources>
    <string name="app_name">Bide</string>
</resources>
