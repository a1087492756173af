<resources>
    <string name="app_name">Godwit</string>
</resources>
