<!-- Generated from assets/mark.svg by `npm run generate:icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M15 14v20M21 14v20M27 14v20M33 14v20M10 30l28-12"
            android:strokeColor="#06230F"
            android:strokeLineCap="round"
            android:strokeWidth="3.2" />
    </group>
</vector>
