<resources>
    <string name="app_name" translatable="false">Prayer Day Planner</string>
    <string name="next_prayer">Next prayer</string>
    <string name="open_app">Open the app on your phone for prayer times</string>
</resources>
