<resources>

    <!-- DayNight, so that dialogs and pickers follow the theme chosen in the app. -->
    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Shows from the first frame until the app draws over it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowLightStatusBar">@bool/light_page</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />

</resources>
