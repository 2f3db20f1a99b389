<resources>
  <string name="app_name" translatable="false">Pode Ir</string>
</resources>
