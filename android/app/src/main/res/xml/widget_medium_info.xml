<?xml version="1.0" encoding="utf-8"?>
<!-- An alarm drives the redraws. The periodic update restores that alarm if Android cancels it. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_medium_description"
    android:initialLayout="@layout/widget_message"
    android:minWidth="250dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/widget_medium_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="21600000"
    android:widgetCategory="home_screen|keyguard" />
