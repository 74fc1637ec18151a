<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:pathData="M66 30.5A25 25 0 1 0 73 49H64"
            android:strokeColor="@color/brand"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="10" />
        <path
            android:pathData="M64 49H47"
            android:strokeColor="@color/brand"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
        <path
            android:pathData="M43 49a3 3 0 1 0 6 0a3 3 0 1 0 -6 0"
            android:strokeColor="@color/brand"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
