<?xml version="1.0" encoding="utf-8"?>
<!-- Takes the height that the text leaves, and carries the countdown's screen reader label. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:id="@+id/gauge"
    android:layout_width="wrap_content"
    android:layout_height="0dp"
    android:layout_marginBottom="@dimen/widget_spacing"
    android:layout_weight="1">

    <ImageView
        style="@style/BideWidgetGaugeLayer"
        android:src="@drawable/widget_gauge_track" />

    <!-- The launcher inflates this layout without AppCompat, so app:tint would have no effect. -->
    <ImageView
        android:id="@+id/gauge_arc"
        style="@style/BideWidgetGaugeLayer"
        android:tint="@color/accent"
        tools:ignore="UseAppTint" />

    <ImageView
        android:id="@+id/gauge_emoji"
        style="@style/BideWidgetGaugeLayer" />
</FrameLayout>
