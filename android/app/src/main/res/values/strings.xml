<resources>
    <string name="app_name">Beepmark</string>
</resources>
