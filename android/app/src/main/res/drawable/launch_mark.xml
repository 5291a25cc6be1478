<?xml version="1.0" encoding="utf-8"?>
<!-- Made by icon/render.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="96"
        android:translateY="96">
        <path
            android:fillColor="@color/accent"
            android:fillType="evenOdd"
            android:pathData="M24 3C31 12 40 20 40 29a16 16 0 0 1-32 0C8 20 17 12 24 3ZM14.467 27.85L22.967 34.35A1.7 1.7 0 0 0 25.033 34.35L33.533 27.85A1.7 1.7 0 0 0 31.467 25.15L24 30.86L16.533 25.15A1.7 1.7 0 0 0 14.467 27.85Z" />
    </group>
</vector>
