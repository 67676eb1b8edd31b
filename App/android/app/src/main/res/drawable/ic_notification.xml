<?xml version="1.0" encoding="utf-8"?>
<!-- The finch of BrandMark. Android uses only the alpha channel, so the wing and the eye are transparent. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="-8" android:translateY="-6">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M72 29l13 7-13 7z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M11 72l36-46.5a15 15 0 0 1 27 9.5v9a28 28 0 0 1 -28 28z M25 65l19-24a13.5 13.5 0 0 1 -1 24z M60 33a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z" />
    </group>
</vector>
