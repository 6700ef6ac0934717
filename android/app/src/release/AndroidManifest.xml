<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The file library asks to write, which implies reading. The app's own folder needs neither. -->
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />

    <!-- The tests cannot read the manifests of Maven libraries, and none may bring this in. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
