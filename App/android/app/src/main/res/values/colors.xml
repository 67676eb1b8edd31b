<resources>
    <!-- The primary colour of app/theme.ts, for the date and time dialogs. -->
    <color name="accent">#0B5C8A</color>
</resources>
