<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#DFF0E8" android:pathData="M24,2a22,22 0,1 0,0 44a22,22 0,1 0,0 -44z" />
    <path android:fillColor="#17735A" android:fillType="evenOdd" android:pathData="M19,16h10a3,3 0,0 1,3 3v10a3,3 0,0 1,-3 3h-10a3,3 0,0 1,-3 -3v-10a3,3 0,0 1,3 -3z" />
</vector>
