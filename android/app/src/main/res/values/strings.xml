<resources>
    <string name="app_name">Guaya</string>
</resources>
