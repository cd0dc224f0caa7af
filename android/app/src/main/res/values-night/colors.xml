<resources>
    <color name="window">#101512</color>
    <color name="accent">@color/sage</color>
</resources>
