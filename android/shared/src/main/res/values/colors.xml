<resources>
    <color name="green">#2E7D32</color>
    <color name="forest">#135719</color>
    <color name="pale">#E1FFD1</color>
    <color name="sage">#A7F3D0</color>
</resources>
