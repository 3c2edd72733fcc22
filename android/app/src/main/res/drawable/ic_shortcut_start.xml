<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#DFF0E8" android:pathData="M24,2a22,22 0,1 0,0 44a22,22 0,1 0,0 -44z" />
    <path android:fillColor="#17735A" android:fillType="evenOdd" android:pathData="M24,13a8,8 0,0 0,-8 8c0,6 8,14 8,14s8,-8 8,-14a8,8 0,0 0,-8 -8zM24,18a3,3 0,1 1,0 6a3,3 0,1 1,0 -6z" />
</vector>
