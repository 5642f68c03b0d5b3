<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/assets/logo.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:fillColor="#ffffff" android:pathData="M15.5,15h33a2.5,2.5 0 0 1 2.5,2.5v3a2.5,2.5 0 0 1 -2.5,2.5h-33a2.5,2.5 0 0 1 -2.5,-2.5v-3a2.5,2.5 0 0 1 2.5,-2.5z" />
        <path android:fillColor="#cbbfff" android:pathData="M20,26h3a2,2 0 0 1 2,2v20a2,2 0 0 1 -2,2h-3a2,2 0 0 1 -2,-2v-20a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#cbbfff" android:pathData="M41,26h3a2,2 0 0 1 2,2v20a2,2 0 0 1 -2,2h-3a2,2 0 0 1 -2,-2v-20a2,2 0 0 1 2,-2z" />
    </group>
</vector>
