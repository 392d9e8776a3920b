<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/BideWidgetCard"
    android:orientation="vertical">

    <include layout="@layout/widget_gauge" />

    <TextView
        android:id="@+id/title"
        style="@style/BideWidgetText.Title"
        android:importantForAccessibility="no"
        android:textSize="22sp" />

    <TextView
        android:id="@+id/caption"
        style="@style/BideWidgetText.Caption"
        android:importantForAccessibility="no" />
</LinearLayout>
