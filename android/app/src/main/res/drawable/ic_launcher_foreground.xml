<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="8" android:translateY="8">
        <path android:fillColor="#FFFFFF" android:pathData="M9.4,7h3.2a2.4,2.4 0,0 1,2.4 2.4v3.2a2.4,2.4 0,0 1,-2.4 2.4h-3.2a2.4,2.4 0,0 1,-2.4 -2.4v-3.2a2.4,2.4 0,0 1,2.4 -2.4z" />
        <path android:fillColor="#FFFFFF" android:pathData="M9.4,17h3.2a2.4,2.4 0,0 1,2.4 2.4v3.2a2.4,2.4 0,0 1,-2.4 2.4h-3.2a2.4,2.4 0,0 1,-2.4 -2.4v-3.2a2.4,2.4 0,0 1,2.4 -2.4z" />
        <path android:fillColor="#FFFFFF" android:pathData="M19.4,17h3.2a2.4,2.4 0,0 1,2.4 2.4v3.2a2.4,2.4 0,0 1,-2.4 2.4h-3.2a2.4,2.4 0,0 1,-2.4 -2.4v-3.2a2.4,2.4 0,0 1,2.4 -2.4z" />
        <path android:fillColor="#F4B942" android:pathData="M16.4,11a4.6,4.6 0,1 0,9.2 0a4.6,4.6 0,1 0,-9.2 0z" />
    </group>
</vector>
