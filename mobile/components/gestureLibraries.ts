export { default as DraggableFlatList } from "react-native-draggable-flatlist";
export { GestureHandlerRootView } from "react-native-gesture-handler";
export { Carousel } from "react-native-reanimated-carousel";
