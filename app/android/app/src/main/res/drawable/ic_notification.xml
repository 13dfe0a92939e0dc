<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-12">
        <path android:fillColor="#FFFFFF" android:pathData="M40,31 L33.4,20.2 c-0.9,-1.5 0.3,-3.2 2,-2.8 l5.9,1.4 l5.3,-3.3 a2.6,2.6 0 0 1 2.8,0 l5.3,3.3 l5.9,-1.4 c1.7,-0.4 2.9,1.3 2,2.8 L56,31 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M38.75,33 h18.5 a2.25,2.25 0 0 1 0,4.5 h-18.5 a2.25,2.25 0 0 1 0,-4.5 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M39.5,39.5 h17 C66,45 74,54 74,64 c0,11.5 -10,17 -26,17 s-26,-5.5 -26,-17 c0,-10 8,-19 17.5,-24.5 Z" />
    </group>
</vector>
