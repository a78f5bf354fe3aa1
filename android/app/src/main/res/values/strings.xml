<resources>
    <string name="app_name">EstateCrew</string>
</resources>
