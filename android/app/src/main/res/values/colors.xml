<resources>
  <!-- The background and primary tokens of src/theme. -->
  <color name="background">#EFF3F6</color>
  <color name="primary">#12626D</color>

  <!-- The colours of assets/icon/icon.svg. -->
  <color name="icon_background">#12626D</color>
  <color name="icon_bookmark">#FFBB52</color>
  <color name="icon_waveform">#CBE8EC</color>
</resources>
