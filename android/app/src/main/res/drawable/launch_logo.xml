<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg at 96 dp, on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path android:fillColor="#6d51e6" android:pathData="M17,0h30a17,17 0 0 1 17,17v30a17,17 0 0 1 -17,17h-30a17,17 0 0 1 -17,-17v-30a17,17 0 0 1 17,-17z" />
        <path android:fillColor="#ffffff" android:pathData="M15.5,15h33a2.5,2.5 0 0 1 2.5,2.5v3a2.5,2.5 0 0 1 -2.5,2.5h-33a2.5,2.5 0 0 1 -2.5,-2.5v-3a2.5,2.5 0 0 1 2.5,-2.5z" />
        <path android:fillColor="#cbbfff" android:pathData="M20,26h3a2,2 0 0 1 2,2v20a2,2 0 0 1 -2,2h-3a2,2 0 0 1 -2,-2v-20a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#cbbfff" android:pathData="M41,26h3a2,2 0 0 1 2,2v20a2,2 0 0 1 -2,2h-3a2,2 0 0 1 -2,-2v-20a2,2 0 0 1 2,-2z" />
    </group>
</vector>
