<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/ready"
        android:fillType="evenOdd"
        android:pathData="M12,2 A10,10 0 1,1 12,22 A10,10 0 1,1 12,2 Z M6,12.4 L10.2,16.6 L18,8.8 L16.5,7.3 L10.2,13.6 L7.5,10.9 Z" />
</vector>
