<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="48" android:translateY="48">
        <path
            android:fillColor="@color/accent"
            android:pathData="M12,0 h24 a12,12 0 0,1 12,12 v24 a12,12 0 0,1 -12,12 h-24 a12,12 0 0,1 -12,-12 v-24 a12,12 0 0,1 12,-12 z" />
        <path
            android:pathData="M24,11 a13,13 0 1,0 13,13 M18.5,22.5 L24,28 l11,-13"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
