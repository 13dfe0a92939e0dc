<resources>
    <string name="app_name">पोटली</string>
</resources>
