<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/navy" />
    <item android:drawable="@drawable/mark" android:gravity="center" android:width="203dp" android:height="203dp" />
</layer-list>
