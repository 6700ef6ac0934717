<resources>

    <!-- Android 12 shows a launch screen of its own first. This makes it the same as ours. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
    </style>

</resources>
