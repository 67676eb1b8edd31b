<resources>
    <!-- The dark palette of app/theme.ts. -->
    <color name="accent">#7CC4F2</color>
    <color name="window_background">#0C1014</color>
</resources>
