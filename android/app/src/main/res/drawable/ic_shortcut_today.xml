<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#DFF0E8" android:pathData="M24,2a22,22 0,1 0,0 44a22,22 0,1 0,0 -44z" />
    <path android:fillColor="#17735A" android:fillType="evenOdd" android:pathData="M15,24h4v9h-4zM22,15h4v18h-4zM29,20h4v13h-4z" />
</vector>
