<resources>
    <color name="window">#FFFFFF</color>
    <color name="accent">@color/green</color>
</resources>
