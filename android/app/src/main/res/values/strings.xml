<resources>
  <string name="app_name">Hearmark</string>
</resources>
