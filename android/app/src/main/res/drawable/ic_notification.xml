<!-- Generated from assets/mark.svg by `npm run generate:icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group android:translateX="-6" android:translateY="-6">
        <path
            android:pathData="M15 14v20M21 14v20M27 14v20M33 14v20M10 30l28-12"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.2" />
    </group>
</vector>
