<resources>
    <string name="widget_description">Das nächste Gebet mit Adhan und Iqama</string>
</resources>
