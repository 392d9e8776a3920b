<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/BideWidgetCard"
    android:padding="8dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_gravity="center"
        android:gravity="center_horizontal"
        android:orientation="vertical">

        <!-- The weight shrinks the icon when the text needs the height. -->
        <ImageView
            android:id="@+id/icon"
            android:layout_width="40dp"
            android:layout_height="40dp"
            android:layout_marginBottom="@dimen/widget_spacing"
            android:layout_weight="1"
            android:importantForAccessibility="no" />

        <TextView
            android:id="@+id/title"
            style="@style/BideWidgetText.Title"
            android:gravity="center"
            android:maxLines="2"
            android:textSize="16sp" />

        <TextView
            android:id="@+id/caption"
            style="@style/BideWidgetText.Caption"
            android:gravity="center"
            android:maxLines="3"
            android:textSize="12sp" />
    </LinearLayout>
</FrameLayout>
