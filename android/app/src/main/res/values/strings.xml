<resources>
    <string name="app_name">PrayerDayPlanner</string>
</resources>
