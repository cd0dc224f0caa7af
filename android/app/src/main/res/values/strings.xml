<resources>
    <string name="widget_description">The next prayer, with its adhan and iqama</string>
</resources>
