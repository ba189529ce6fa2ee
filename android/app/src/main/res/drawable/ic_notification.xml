<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M9,12a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.2" />
    <path
        android:pathData="M2,12a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.2" />
</vector>
