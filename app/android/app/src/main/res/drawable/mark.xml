<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="@color/brass" android:pathData="M40,31 L33.4,20.2 c-0.9,-1.5 0.3,-3.2 2,-2.8 l5.9,1.4 l5.3,-3.3 a2.6,2.6 0 0 1 2.8,0 l5.3,3.3 l5.9,-1.4 c1.7,-0.4 2.9,1.3 2,2.8 L56,31 Z" />
        <path android:fillColor="@color/brass" android:pathData="M38.75,33 h18.5 a2.25,2.25 0 0 1 0,4.5 h-18.5 a2.25,2.25 0 0 1 0,-4.5 Z" />
        <path android:fillColor="@color/brass" android:pathData="M39.5,39.5 h17 C66,45 74,54 74,64 c0,11.5 -10,17 -26,17 s-26,-5.5 -26,-17 c0,-10 8,-19 17.5,-24.5 Z" />
        <path android:strokeColor="@color/navy" android:strokeWidth="2.4" android:strokeLineCap="round" android:pathData="M46.5,39 c0,7 -2,12 -5.5,16.5 M49.5,39 c0,9 1.5,16 5,22" />
        <path android:fillColor="@color/navy" android:pathData="M36,57.5 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z" />
        <path android:fillColor="@color/navy" android:pathData="M52,63 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z" />
    </group>
</vector>
