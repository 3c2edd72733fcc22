<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp"
    android:height="160dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <path android:fillColor="@color/card" android:pathData="M22,0h116a22,22 0,0 1,22 22v116a22,22 0,0 1,-22 22h-116a22,22 0,0 1,-22 -22v-116a22,22 0,0 1,22 -22z" />
    <path android:fillAlpha="0.2" android:fillColor="#22A57A" android:pathData="M28,14a14,14 0,1 0,0 28a14,14 0,1 0,0 -28z" />
    <path android:pathData="M54,28h44M20,68h72" android:strokeAlpha="0.25" android:strokeColor="@color/foreground" android:strokeLineCap="round" android:strokeWidth="10" />
    <path android:pathData="M21,140v-12M41,140v-26M60,140v-18M80,140v-32M100,140v-14M119,140v-24" android:strokeAlpha="0.4" android:strokeColor="#22A57A" android:strokeLineCap="round" android:strokeWidth="13" />
    <path android:pathData="M139,140v-36" android:strokeColor="#22A57A" android:strokeLineCap="round" android:strokeWidth="13" />
</vector>
