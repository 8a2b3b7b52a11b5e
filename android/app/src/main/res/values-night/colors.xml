<resources>
  <color name="background">#0C1218</color>
  <color name="primary">#7FD0D9</color>
</resources>
