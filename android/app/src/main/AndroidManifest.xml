<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Each library in modules/ declares its own permissions; docs/privacy.md lists the merged set. -->
  <uses-permission android:name="android.permission.INTERNET" />
  <uses-permission android:name="android.permission.RECORD_AUDIO" />

  <!-- Added by react-native-fs and expo-file-system. Files arrive as content URIs, which need neither. -->
  <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />

  <!-- largeHeap: the MP4 sample table of a 30-hour audiobook takes about 150 MB. -->
  <application
    android:name=".MainApplication"
    android:allowBackup="false"
    android:appCategory="audio"
    android:dataExtractionRules="@xml/data_extraction_rules"
    android:fullBackupContent="false"
    android:icon="@mipmap/ic_launcher"
    android:label="@string/app_name"
    android:largeHeap="true"
    android:theme="@style/Theme.Hearmark"
    android:usesCleartextTraffic="${usesCleartextTraffic}"
    tools:targetApi="31">

    <activity
      android:name=".MainActivity"
      android:configChanges="assetsPaths|fontScale|keyboard|keyboardHidden|layoutDirection|locale|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:exported="true"
      android:launchMode="singleTask"
      android:screenOrientation="portrait"
      android:theme="@style/Theme.Hearmark.Launch"
      android:windowSoftInputMode="adjustResize">

      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>

      <!-- Senders label Ogg and FLAC as application types, and M4B as video or as an unknown binary. -->
      <intent-filter>
        <action android:name="android.intent.action.SEND" />
        <action android:name="android.intent.action.SEND_MULTIPLE" />
        <category android:name="android.intent.category.DEFAULT" />
        <data android:mimeType="audio/*" />
        <data android:mimeType="application/ogg" />
        <data android:mimeType="application/x-ogg" />
        <data android:mimeType="application/x-flac" />
        <data android:mimeType="application/mp4" />
        <data android:mimeType="application/octet-stream" />
        <data android:mimeType="video/mp4" />
      </intent-filter>

      <!-- Narrower than SEND, so that the app never becomes the viewer for every video or unknown file. -->
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <data android:scheme="content" />
        <data android:mimeType="audio/*" />
        <data android:mimeType="application/ogg" />
        <data android:mimeType="application/x-ogg" />
        <data android:mimeType="application/x-flac" />
      </intent-filter>

      <!--
        Matches mislabelled audio by extension. pathSuffix requires API 31; pathPattern covers
        earlier versions, for paths with a single dot.
      -->
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <data android:scheme="content" />
        <data android:host="*" />
        <data android:mimeType="*/*" />
        <data android:pathSuffix=".flac" />
        <data android:pathSuffix=".m4b" />
        <data android:pathSuffix=".ogg" />
        <data android:pathSuffix=".opus" />
        <data android:pathPattern=".*\\.flac" />
        <data android:pathPattern=".*\\.m4b" />
        <data android:pathPattern=".*\\.ogg" />
        <data android:pathPattern=".*\\.opus" />
      </intent-filter>
    </activity>
  </application>
</manifest>
