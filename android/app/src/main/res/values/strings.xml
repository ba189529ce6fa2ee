<resources>
    <string name="app_name">Entente</string>
    <string name="shared_file_unreadable">Entente can\'t read this file, or it is larger than 50 MB.</string>
</resources>
