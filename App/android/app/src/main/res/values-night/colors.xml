<resources>
    <!-- The primary colour of app/theme.ts, for the date and time dialogs. -->
    <color name="accent">#7CC4F2</color>
</resources>
