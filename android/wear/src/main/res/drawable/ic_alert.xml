<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/accent"
        android:fillType="evenOdd"
        android:pathData="M12,2 A10,10 0 1,1 12,22 A10,10 0 1,1 12,2 Z M10.9,6.6 H13.1 V13.4 H10.9 Z M10.9,15.2 H13.1 V17.4 H10.9 Z" />
</vector>
