<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The fridge of src/assets/icon.svg, centred on a 108 x 108 canvas. -->
    <string name="fridge_path" translatable="false">M44,31 h20 a5,5 0 0 1 5,5 v11 h-30 v-11 a5,5 0 0 1 5,-5 z M45.5,37 a1.5,1.5 0 0 0 -1.5,1.5 v4 a1.5,1.5 0 0 0 3,0 v-4 a1.5,1.5 0 0 0 -1.5,-1.5 z M39,49.5 h30 v20.5 a5,5 0 0 1 -5,5 h-20 a5,5 0 0 1 -5,-5 z M45.5,52.5 a1.5,1.5 0 0 0 -1.5,1.5 v8 a1.5,1.5 0 0 0 3,0 v-8 a1.5,1.5 0 0 0 -1.5,-1.5 z M44,75 h5 v1 a1.5,1.5 0 0 1 -1.5,1.5 h-2 a1.5,1.5 0 0 1 -1.5,-1.5 z M59,75 h5 v1 a1.5,1.5 0 0 1 -1.5,1.5 h-2 a1.5,1.5 0 0 1 -1.5,-1.5 z</string>
</resources>
