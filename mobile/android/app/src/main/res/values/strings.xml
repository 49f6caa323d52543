<resources>
    <string name="app_name">Homefolk</string>
</resources>
