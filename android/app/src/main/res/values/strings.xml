<resources>
    <string name="app_name">Dewpost</string>
</resources>
