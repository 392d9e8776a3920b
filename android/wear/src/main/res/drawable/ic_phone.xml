<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/accent"
        android:fillType="evenOdd"
        android:pathData="M7.5,1 H16.5 A2.5,2.5 0 0,1 19,3.5 V20.5 A2.5,2.5 0 0,1 16.5,23 H7.5 A2.5,2.5 0 0,1 5,20.5 V3.5 A2.5,2.5 0 0,1 7.5,1 Z M7,4.5 H17 V19.5 H7 Z" />
    <path
        android:pathData="M12,8.4 V15.4 M9.4,13 L12,15.6 L14.6,13"
        android:strokeWidth="1.8"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
