<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-18" android:translateY="-18">
        <path android:fillColor="#0061c8" android:pathData="M34,18 h40 a16,16 0 0 1 16,16 v40 a16,16 0 0 1 -16,16 h-40 a16,16 0 0 1 -16,-16 v-40 a16,16 0 0 1 16,-16 Z" />
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M31,56 L40.5,52.2 L44,57.6 L44,71.8 L31,77 Z M46.5,61.2 L54,70.5 L61.5,61.2 L61.5,77 L46.5,71.8 Z M64,57.6 L66.6,53.6 L77,49.5 L77,71.8 L64,77 Z M54,65 C49,58.6 41.5,50 41.5,41.5 A12.5,12.5 0 0 1 66.5,41.5 C66.5,50 59,58.6 54,65 Z M49,41.5 A5,5 0 0 0 59,41.5 A5,5 0 0 0 49,41.5 Z" />
    </group>
</vector>
