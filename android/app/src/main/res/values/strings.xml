<resources>
    <string name="app_name">Gotgan</string>
</resources>
