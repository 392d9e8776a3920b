<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="@dimen/widget_gauge_size"
    android:height="@dimen/widget_gauge_size"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:pathData="M50,5 A45,45 0 1,1 50,95 A45,45 0 1,1 50,5 Z"
        android:strokeWidth="10"
        android:strokeColor="@color/track" />
</vector>
