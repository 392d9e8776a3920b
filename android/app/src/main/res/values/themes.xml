<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Bide" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/accent</item>
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:datePickerDialogTheme">@style/Theme.Bide.PickerDialog</item>
        <item name="android:timePickerDialogTheme">@style/Theme.Bide.PickerDialog</item>
        <!-- AppCompat's own background can crash React Native's TextInput. -->
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <style name="Theme.Bide.PickerDialog" parent="Theme.AppCompat.DayNight.Dialog">
        <item name="colorAccent">@color/accent</item>
        <item name="android:colorBackground">@color/card</item>
        <item name="android:colorBackgroundFloating">@color/card</item>
    </style>

    <style name="Theme.Bide.Splash" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/ground</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="postSplashScreenTheme">@style/Theme.Bide</item>
    </style>
</resources>
