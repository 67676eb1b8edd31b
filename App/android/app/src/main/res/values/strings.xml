<resources>
    <string name="app_name">Haulfinch</string>
</resources>
