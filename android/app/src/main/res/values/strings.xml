<resources>
    <string name="app_name">Playsprig</string>
</resources>
