<!-- Generated from assets/mark.svg by `npm run generate:icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="#5FD068"
            android:pathData="M0,0h48a0,0 0 0 1 0,0v48a0,0 0 0 1 0,0h-48a0,0 0 0 1 0,0v-48a0,0 0 0 1 0,0z" />
    </group>
</vector>
