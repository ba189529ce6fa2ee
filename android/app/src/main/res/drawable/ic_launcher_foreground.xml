<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M47,54a14.5,14.5 0,1 0,29 0a14.5,14.5 0,1 0,-29 0z"
        android:strokeColor="#C4B1FF"
        android:strokeWidth="4.8" />
    <path
        android:pathData="M32,54a14.5,14.5 0,1 0,29 0a14.5,14.5 0,1 0,-29 0z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4.8" />
</vector>
