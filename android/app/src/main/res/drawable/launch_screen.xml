<!-- Before Android 12, which draws a launch screen of its own from the app's icon. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/window" />
    <item
        android:width="96dp"
        android:height="96dp"
        android:drawable="@mipmap/ic_launcher"
        android:gravity="center" />
</layer-list>
