<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path
            android:fillColor="@color/action"
            android:pathData="M24 0H72A24 24 0 0 1 96 24V72A24 24 0 0 1 72 96H24A24 24 0 0 1 0 72V24A24 24 0 0 1 24 0Z" />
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
