<resources>
    <string name="app_name">Tallygate</string>
</resources>
