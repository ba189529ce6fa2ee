<resources>
    <string name="app_name">Entente</string>
</resources>
