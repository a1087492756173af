<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item
        android:width="120dp"
        android:height="120dp"
        android:drawable="@drawable/ic_launcher_round"
        android:gravity="center" />
</layer-list>
