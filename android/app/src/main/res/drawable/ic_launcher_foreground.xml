<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54 90C39 71.5 28 59.5 28 45a26 26 0 0 1 52 0c0 14.5-11 26.5-26 45zM43 55c14.5 1 24-7.5 23-22-15.5 0-24 8.5-23 22z" />
    </group>
</vector>
