<resources>
    <string name="next_prayer">Nächstes Gebet</string>
    <string name="open_app">Öffne die App auf dem Handy für Gebetszeiten</string>
</resources>
