<resources>
    <color name="window">#0E1511</color>
    <color name="accent">@color/sage</color>
</resources>
