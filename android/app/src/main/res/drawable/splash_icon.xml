<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54,34 A20,20 0 1,1 54,74 A20,20 0 1,1 54,34 Z"
        android:strokeWidth="8"
        android:strokeColor="@color/track" />
    <path
        android:pathData="M54,34 A20,20 0 1,1 34,54"
        android:strokeWidth="8"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round" />
</vector>
