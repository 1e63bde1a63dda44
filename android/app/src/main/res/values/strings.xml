<resources>
    <string name="app_name">Isvak</string>
</resources>
