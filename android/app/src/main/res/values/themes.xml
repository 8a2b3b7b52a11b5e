<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="Theme.Hearmark" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/primary</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:statusBarColor">@color/background</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
  </style>

  <!-- From API 31 the system draws the launcher icon itself and ignores launch_screen. -->
  <style name="Theme.Hearmark.Launch">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
  </style>
</resources>
