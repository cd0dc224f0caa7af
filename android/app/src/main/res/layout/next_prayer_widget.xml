<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:gravity="center_vertical"
    android:orientation="vertical"
    android:paddingLeft="12dp"
    android:paddingRight="12dp">

    <TextView
        android:id="@+id/prayer_name"
        style="@style/WidgetText"
        android:maxLines="1"
        android:textSize="14sp"
        android:visibility="gone" />

    <TextView
        android:id="@+id/prayer_time"
        style="@style/WidgetText"
        android:maxLines="1"
        android:textColor="@android:color/white"
        android:textSize="22sp"
        android:textStyle="bold"
        android:visibility="gone" />

    <TextView
        android:id="@+id/prayer_detail"
        style="@style/WidgetText"
        android:maxLines="3"
        android:text="@string/open_app"
        android:textSize="12sp" />
</LinearLayout>
