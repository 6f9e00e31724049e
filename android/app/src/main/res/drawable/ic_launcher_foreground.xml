<!-- The logo fits inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="184"
    android:viewportHeight="184">
    <group android:translateX="44" android:translateY="44">
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_path" />
    </group>
</vector>
