<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8,10 V7 A4,4 0 0,1 16,7 V10"
        android:strokeWidth="2"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:fillColor="@color/accent"
        android:fillType="evenOdd"
        android:pathData="M7,9.5 H17 A2.5,2.5 0 0,1 19.5,12 V19.5 A2.5,2.5 0 0,1 17,22 H7 A2.5,2.5 0 0,1 4.5,19.5 V12 A2.5,2.5 0 0,1 7,9.5 Z M12,13.9 A1.8,1.8 0 1,1 12,17.5 A1.8,1.8 0 1,1 12,13.9 Z" />
</vector>
