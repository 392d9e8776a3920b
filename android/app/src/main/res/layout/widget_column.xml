<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="1"
    android:gravity="center_horizontal"
    android:orientation="vertical"
    android:paddingStart="@dimen/widget_spacing"
    android:paddingEnd="@dimen/widget_spacing">

    <include layout="@layout/widget_gauge" />

    <TextView
        android:id="@+id/title"
        style="@style/BideWidgetText.Title"
        android:importantForAccessibility="no" />

    <TextView
        android:id="@+id/caption"
        style="@style/BideWidgetText.Caption"
        android:importantForAccessibility="no"
        android:textSize="12sp" />
</LinearLayout>
