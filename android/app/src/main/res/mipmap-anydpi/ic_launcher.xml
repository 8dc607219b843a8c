<!-- Generated from assets/mark.svg by `npm run generate:icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="#5FD068"
            android:pathData="M13,0h22a13,13 0 0 1 13,13v22a13,13 0 0 1 -13,13h-22a13,13 0 0 1 -13,-13v-22a13,13 0 0 1 13,-13z" />
        <path
            android:pathData="M15 14v20M21 14v20M27 14v20M33 14v20M10 30l28-12"
            android:strokeColor="#06230F"
            android:strokeLineCap="round"
            android:strokeWidth="3.2" />
    </group>
</vector>
