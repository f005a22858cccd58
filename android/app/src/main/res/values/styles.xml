<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/beepmark_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="colorAccent">@color/beepmark_accent</item>
    </style>

    <!-- Android 12 and later draw the launcher icon on windowSplashScreenBackground instead of windowBackground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/beepmark_background</item>
        <item name="android:statusBarColor">@color/beepmark_background</item>
        <item name="android:navigationBarColor">@color/beepmark_background</item>
    </style>

</resources>
