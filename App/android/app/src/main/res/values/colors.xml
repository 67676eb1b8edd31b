<resources>
    <!-- The light palette of app/theme.ts. -->
    <color name="accent">#0B5C8A</color>
    <color name="window_background">#F1F4F7</color>
</resources>
