<!-- The paths of assets/icon/icon.svg, centred in the 108 dp adaptive icon canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:translateX="18"
    android:translateY="18">
    <path
      android:pathData="M14.5,32.5v7M23,25.5v21M49,27.5v17M57.5,32.5v7"
      android:strokeColor="@color/icon_waveform"
      android:strokeLineCap="round"
      android:strokeWidth="4.5" />
    <path
      android:fillColor="@color/icon_bookmark"
      android:pathData="M32,16h8a3,3 0 0 1 3,3v36a1.2,1.2 0 0 1 -2.05,0.85L36,50.9l-4.95,4.95A1.2,1.2 0 0 1 29,55V19a3,3 0 0 1 3,-3z" />
  </group>
</vector>
