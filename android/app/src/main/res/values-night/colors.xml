<resources>
  <color name="primary">#C9D7F5</color>
</resources>
