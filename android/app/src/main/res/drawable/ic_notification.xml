<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="34"
    android:viewportHeight="34">
    <group android:translateX="-7" android:translateY="-7">
        <path
            android:pathData="M24,11 a13,13 0 1,0 13,13 M18.5,22.5 L24,28 l11,-13"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
