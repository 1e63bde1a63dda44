<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:pathData="M27 54C16 56.5 9 61.5 9 67c0 9 17.5 16 39 16s39-7 39-16c0-5.8-7.7-10.9-19-13.7M37 68V24c0-6-3.5-10-8.5-10S20 18 20 23M59 68V24c0-6-3-10-8-10-2.5 0-4.5 1-6 2.5M37 33h22M37 45h22M37 57h22"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
</vector>
